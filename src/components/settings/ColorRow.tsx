import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import SettingsRow from "@/components/controls/SettingsRow";
import CustomColorPicker from "@/components/settings/CustomColorPicker";
import SettingSheet from "@/components/settings/SettingSheet";
import SwatchGrid from "@/components/settings/SwatchGrid";
import Banner from "@/components/ui/Banner";
import type { IconName } from "@/components/ui/Icon";
import Section from "@/components/ui/Section";
import { SWATCH_COLORS, type SwatchName } from "@/styles/swatches";

type ColorRowProps<Default> = {
    icon: IconName;
    label: string;
    swatches: SwatchName[];
    /** Null stands for the theme's color, which is `displayedColor`. */
    value: string | Default;
    defaultValue: Default;
    displayedColor: string;
    /** Explains a consequence of the selected color. */
    note?: string;
    onChange: (value: string | Default) => void;
};

/** A row that names a color, and opens a sheet with swatches and a picker. */
export default function ColorRow<Default extends string | null>({
    icon,
    label,
    swatches,
    value,
    defaultValue,
    displayedColor,
    note,
    onChange,
}: ColorRowProps<Default>): ReactNode {
    const { t } = useTranslation("settings");
    const [isOpen, setIsOpen] = useState(false);
    const options = swatches.map((name) => ({
        value: SWATCH_COLORS[name],
        color: SWATCH_COLORS[name],
        label: t(`colors.${name}`),
    }));
    const colorName = options.find((option) => option.value === value)?.label ?? value?.toUpperCase();

    return (
        <>
            <SettingsRow
                icon={icon}
                label={label}
                value={colorName ?? t("display.themeColor")}
                description={note}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <SettingSheet
                    title={label}
                    isDefault={value === defaultValue}
                    onReset={() => onChange(defaultValue)}
                    onClose={() => setIsOpen(false)}
                >
                    {note !== undefined && <Banner tone="info" message={note} />}
                    <SwatchGrid<string>
                        label={t("colorPicker.swatches")}
                        options={options}
                        value={value}
                        onChange={onChange}
                    />
                    <Section title={t("colorPicker.custom")}>
                        <CustomColorPicker value={value ?? displayedColor} onChange={onChange} />
                    </Section>
                </SettingSheet>
            )}
        </>
    );
}
