import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ThemeProvider from "@/components/app/ThemeProvider";
import Button from "@/components/controls/Button";
import EmptyState from "@/components/ui/EmptyState";
import { DEFAULT_SETTINGS } from "@/models/settings";
import type { Services } from "@/services/services";
import { CorruptSettingsError, writeSettings } from "@/storage/settings/settings-storage";

type ErrorFallbackProps = { error: unknown; services: Services; onRetry: () => void };

/** Replaces a root that failed to start or to render. */
export default function ErrorFallback({ error, services, onRetry }: ErrorFallbackProps): ReactNode {
    const { t } = useTranslation();
    const cause = error instanceof CorruptSettingsError ? "corruptSettings" : "crash";

    function handleResetSettings(): void {
        // After a failed write the retry shows this screen again.
        writeSettings(services.keyValueStore, DEFAULT_SETTINGS).then(onRetry, onRetry);
    }

    return (
        <ThemeProvider settings={DEFAULT_SETTINGS}>
            <View className="flex-1 bg-background">
                <EmptyState
                    icon="alert-circle-outline"
                    title={t(`${cause}.title`)}
                    message={t(`${cause}.message`)}
                    action={{ label: t("actions.retry"), onPress: onRetry }}
                >
                    {cause === "corruptSettings" && (
                        <Button variant="text" label={t("corruptSettings.reset")} onPress={handleResetSettings} />
                    )}
                </EmptyState>
            </View>
        </ThemeProvider>
    );
}
