import type { ReactNode } from "react";
import { useColorScheme } from "react-native";

import ThemeVariables from "@/components/app/ThemeVariables";
import { ThemeContext } from "@/context/theme-context";
import { resolveTheme, type ThemeSettings } from "@/styles/resolve-theme";

type ThemeProviderProps = { settings: ThemeSettings; children: ReactNode };

/** Provides the theme that `settings` and the device's color scheme resolve to. */
export default function ThemeProvider({ settings, children }: ThemeProviderProps): ReactNode {
    const deviceScheme = useColorScheme() === "dark" ? "dark" : "light";
    const theme = resolveTheme(settings, deviceScheme);

    return (
        <ThemeContext value={theme}>
            <ThemeVariables>{children}</ThemeVariables>
        </ThemeContext>
    );
}
