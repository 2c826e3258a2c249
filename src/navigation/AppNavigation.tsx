import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";

import { useServices } from "@/context/runtime-context";
import { useTheme } from "@/context/theme-context";
import type { RootRoutes } from "@/navigation/root-routes";
import RootNavigator from "@/navigation/RootNavigator";
import { useDeepLinks } from "@/navigation/use-deep-links";

/** Hosts the navigators, and hides the splash screen once the first screen is mounted. */
export default function AppNavigation(): ReactNode {
    const { splashScreen } = useServices();
    const { scheme, colors } = useTheme();
    const navigationRef = useNavigationContainerRef<RootRoutes>();
    const [isReady, setIsReady] = useState(false);
    useDeepLinks(navigationRef, isReady);

    function handleReady(): void {
        setIsReady(true);
        splashScreen.hide();
    }

    const navigationTheme = {
        ...DefaultTheme,
        dark: scheme === "dark",
        colors: {
            primary: colors.accent,
            background: colors.background,
            card: colors.background,
            text: colors.foreground,
            border: colors.border,
            notification: colors.error,
        },
    };

    return (
        <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            documentTitle={{ enabled: false }}
            onReady={handleReady}
        >
            <StatusBar style={scheme === "dark" ? "light" : "dark"} />
            <RootNavigator />
        </NavigationContainer>
    );
}
