import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SwatchGrid from "@/components/settings/SwatchGrid";
import Section from "@/components/ui/Section";
import { useTheme } from "@/context/theme-context";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { THEME_IDS } from "@/models/settings";
import { THEMES } from "@/styles/themes";

/** The twelve themes, under the name of the selected one. */
export default function ThemeSection(): ReactNode {
    const { t } = useTranslation("settings");
    const { scheme } = useTheme();
    const selectedId = useSetting("themeId");
    const updateSettings = useUpdateSettings();

    return (
        <Section
            title={`${t("display.theme")} · ${t(`themes.${selectedId}`)}`}
            footnote={selectedId === "black" && scheme === "light" ? t("display.trueBlackHint") : undefined}
        >
            <SwatchGrid
                label={t("display.theme")}
                options={THEME_IDS.map((id) => ({
                    value: id,
                    label: t(`themes.${id}`),
                    color: THEMES[id].light.accent,
                }))}
                value={selectedId}
                onChange={(themeId) => updateSettings({ themeId })}
            />
        </Section>
    );
}
