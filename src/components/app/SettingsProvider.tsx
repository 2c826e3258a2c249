import { type ReactNode, useEffect } from "react";

import ThemeProvider from "@/components/app/ThemeProvider";
import { useServices } from "@/context/runtime-context";
import { useIsAppActive } from "@/hooks/use-is-app-active";
import { useSetting } from "@/hooks/use-settings";
import { applyInterfaceLanguage } from "@/i18n/interface-language";

type SettingsProviderProps = { children: ReactNode };

/** Applies the theme and language settings to `children`. */
export default function SettingsProvider({ children }: SettingsProviderProps): ReactNode {
    const { locale } = useServices();
    const isAppActive = useIsAppActive();
    const interfaceLanguage = useSetting("interfaceLanguage");
    const themeId = useSetting("themeId");
    const syncDark = useSetting("syncDark");
    const colorScheme = useSetting("colorScheme");
    const fontColor = useSetting("fontColor");
    const background = useSetting("background");
    const fontSize = useSetting("fontSize");

    // The device's language can change while the app is in the background.
    useEffect(() => {
        if (isAppActive) {
            applyInterfaceLanguage(interfaceLanguage, locale.getLanguageCodes());
        }
    }, [interfaceLanguage, isAppActive, locale]);

    return (
        <ThemeProvider settings={{ themeId, syncDark, colorScheme, fontColor, background, fontSize }}>
            {children}
        </ThemeProvider>
    );
}
