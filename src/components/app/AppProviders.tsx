import "../../../global.css";

import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import ConfirmProvider from "@/components/app/ConfirmProvider";
import ErrorFallback from "@/components/app/ErrorFallback";
import RuntimeProvider from "@/components/app/RuntimeProvider";
import SettingsProvider from "@/components/app/SettingsProvider";
import ToastProvider from "@/components/app/ToastProvider";
import type { Services } from "@/services/services";

type AppProvidersProps = { services: Services; children: ReactNode };

/** Wraps a root in everything that screens rely on. Renders nothing until settings, databases and fonts are loaded. */
export default function AppProviders({ services, children }: AppProvidersProps): ReactNode {
    return (
        <GestureHandlerRootView style={{ flex: 1 }}>
            <SafeAreaProvider>
                <KeyboardProvider>
                    <ErrorBoundary
                        onError={() => services.splashScreen.hide()}
                        fallbackRender={({ error, resetErrorBoundary }) => (
                            <ErrorFallback error={error} services={services} onRetry={() => resetErrorBoundary()} />
                        )}
                    >
                        <RuntimeProvider services={services}>
                            <SettingsProvider>
                                <ToastProvider>
                                    <ConfirmProvider>{children}</ConfirmProvider>
                                </ToastProvider>
                            </SettingsProvider>
                        </RuntimeProvider>
                    </ErrorBoundary>
                </KeyboardProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
