import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SelectRow from "@/components/controls/SelectRow";
import SwitchRow from "@/components/controls/SwitchRow";
import ColorRow from "@/components/settings/ColorRow";
import FontSizeRow from "@/components/settings/FontSizeRow";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useTheme } from "@/context/theme-context";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import type { ColorScheme } from "@/models/settings";
import { BACKGROUND_SWATCHES, FONT_SWATCHES } from "@/styles/swatches";

const COLOR_SCHEMES: ColorScheme[] = ["light", "dark"];

/** Light or dark, font size and custom colors. A custom background decides the color scheme by itself. */
export default function TextAndColorSection(): ReactNode {
    const { t } = useTranslation("settings");
    const { scheme, colors } = useTheme();
    const syncDark = useSetting("syncDark");
    const fontColor = useSetting("fontColor");
    const background = useSetting("background");
    const updateSettings = useUpdateSettings();
    const isSchemeFixed = background !== null;
    const isFontColorAdjusted = fontColor !== null && fontColor !== colors.foreground;

    return (
        <Section title={t("display.textAndColor")}>
            <RowGroup>
                <SwitchRow
                    icon="moon-outline"
                    label={t("display.syncDark")}
                    isDisabled={isSchemeFixed}
                    value={syncDark && !isSchemeFixed}
                    onChange={(value) => updateSettings({ syncDark: value })}
                />
                <SelectRow
                    icon="contrast-outline"
                    label={t("display.colorScheme")}
                    isDisabled={isSchemeFixed}
                    options={COLOR_SCHEMES.map((value) => ({ value, label: t(`display.colorSchemes.${value}`) }))}
                    value={scheme}
                    onChange={(colorScheme) => updateSettings({ colorScheme, syncDark: false })}
                />
                <FontSizeRow />
                <ColorRow
                    icon="color-palette-outline"
                    label={t("display.fontColor")}
                    swatches={FONT_SWATCHES}
                    value={fontColor}
                    defaultValue={null}
                    displayedColor={colors.foreground}
                    note={isFontColorAdjusted ? t(`display.fontColorAdjusted.${scheme}`) : undefined}
                    onChange={(value) => updateSettings({ fontColor: value })}
                />
                <ColorRow
                    icon="color-fill-outline"
                    label={t("display.background")}
                    swatches={BACKGROUND_SWATCHES}
                    value={background}
                    defaultValue={null}
                    displayedColor={colors.background}
                    note={isSchemeFixed ? t(`display.schemeFixed.${scheme}`) : undefined}
                    onChange={(value) => updateSettings({ background: value })}
                />
            </RowGroup>
        </Section>
    );
}
