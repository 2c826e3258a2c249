import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SelectRow from "@/components/controls/SelectRow";
import DisplayPreview from "@/components/settings/DisplayPreview";
import QuickAccessSection from "@/components/settings/QuickAccessSection";
import TextAndColorSection from "@/components/settings/TextAndColorSection";
import ThemeSection from "@/components/settings/ThemeSection";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { INTERFACE_LANGUAGES } from "@/models/settings";

/** The theme, text, quick access and language settings, under a live preview. */
export default function DisplaySettingsScreen(): ReactNode {
    const { t } = useTranslation("settings");
    const interfaceLanguage = useSetting("interfaceLanguage");
    const updateSettings = useUpdateSettings();

    return (
        <Screen title={t("display.title")}>
            <ScreenScrollView>
                <DisplayPreview />
                <ThemeSection />
                <TextAndColorSection />
                <QuickAccessSection />
                <Section title={t("display.language")}>
                    <RowGroup>
                        <SelectRow
                            icon="language-outline"
                            label={t("display.interfaceLanguage")}
                            options={INTERFACE_LANGUAGES.map((value) => ({
                                value,
                                label: t(`display.interfaceLanguages.${value}`),
                            }))}
                            value={interfaceLanguage}
                            onChange={(value) => updateSettings({ interfaceLanguage: value })}
                        />
                    </RowGroup>
                </Section>
            </ScreenScrollView>
        </Screen>
    );
}
