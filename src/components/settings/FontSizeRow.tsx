import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import SettingsRow from "@/components/controls/SettingsRow";
import DisplayPreview from "@/components/settings/DisplayPreview";
import SettingSheet from "@/components/settings/SettingSheet";
import SliderRow from "@/components/controls/SliderRow";
import RowGroup from "@/components/ui/RowGroup";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";
import { DEFAULT_FONT_SIZE, MAX_FONT_SIZE, MIN_FONT_SIZE } from "@/models/settings";

/** A row that shows the font size, and opens a sheet with a slider under a preview. */
export default function FontSizeRow(): ReactNode {
    const { t } = useTranslation("settings");
    const fontSize = useSetting("fontSize");
    const updateSettings = useUpdateSettings();
    const [isOpen, setIsOpen] = useState(false);
    const label = t("display.fontSize");

    return (
        <>
            <SettingsRow icon="text-outline" label={label} value={String(fontSize)} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <SettingSheet
                    title={label}
                    isDefault={fontSize === DEFAULT_FONT_SIZE}
                    onReset={() => updateSettings({ fontSize: DEFAULT_FONT_SIZE })}
                    onClose={() => setIsOpen(false)}
                >
                    <DisplayPreview />
                    <RowGroup>
                        <SliderRow
                            icon="text-outline"
                            label={t("display.size")}
                            accessibleName={label}
                            min={MIN_FONT_SIZE}
                            max={MAX_FONT_SIZE}
                            value={fontSize}
                            onChange={(value) => updateSettings({ fontSize: value })}
                        />
                    </RowGroup>
                </SettingSheet>
            )}
        </>
    );
}
