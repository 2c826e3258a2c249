import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SwitchRow from "@/components/controls/SwitchRow";
import SliderRow from "@/components/controls/SliderRow";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { MAX_SUGGESTION_COUNT } from "@/models/settings";

type SuggestionSectionProps = { settingKey: "suggestApp" | "suggestInstant" };

/** The switch and the maximum count for one search field. The count also limits the results of a submitted search. */
export default function SuggestionSection({ settingKey }: SuggestionSectionProps): ReactNode {
    const { t } = useTranslation("settings");
    const setting = useSetting(settingKey);
    const updateSettings = useUpdateSettings();

    return (
        <Section title={t(`suggestions.${settingKey}.title`)} footnote={setting.on ? undefined : t("suggestions.hint")}>
            <RowGroup>
                <SwitchRow
                    icon="bulb-outline"
                    label={t(`suggestions.${settingKey}.on`)}
                    value={setting.on}
                    onChange={(on) => updateSettings({ [settingKey]: { ...setting, on } })}
                />
                <SliderRow
                    icon="list-outline"
                    label={t("suggestions.max")}
                    accessibleName={t(`suggestions.${settingKey}.max`)}
                    min={1}
                    max={MAX_SUGGESTION_COUNT}
                    value={setting.max}
                    onChange={(max) => updateSettings({ [settingKey]: { ...setting, max } })}
                />
            </RowGroup>
        </Section>
    );
}
