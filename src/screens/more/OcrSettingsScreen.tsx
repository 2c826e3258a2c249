import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import OptionList from "@/components/controls/OptionList";
import SettingSwitchRow from "@/components/settings/SettingSwitchRow";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { OCR_DETAILS } from "@/models/settings";

/** The detail level and the confirmation toast of text recognition. */
export default function OcrSettingsScreen(): ReactNode {
    const { t } = useTranslation("settings");
    const ocrDetail = useSetting("ocrDetail");
    const updateSettings = useUpdateSettings();

    return (
        <Screen title={t("ocr.title")}>
            <ScreenScrollView>
                <Section title={t("ocr.detail")}>
                    <OptionList
                        options={OCR_DETAILS.map((value) => ({
                            value,
                            ...t(`ocr.details.${value}`, { returnObjects: true }),
                        }))}
                        value={ocrDetail}
                        onSelect={(value) => updateSettings({ ocrDetail: value })}
                    />
                </Section>
                <Section footnote={t("ocr.hint")}>
                    <RowGroup>
                        <SettingSwitchRow
                            settingKey="ocrToast"
                            icon="chatbox-ellipses-outline"
                            label={t("ocr.toast")}
                            description={t("ocr.toastHint")}
                        />
                    </RowGroup>
                </Section>
            </ScreenScrollView>
        </Screen>
    );
}
