import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ColorPicker, { HueSlider, Panel1 } from "reanimated-color-picker";

type CustomColorPickerProps = { value: string; onChange: (color: string) => void };

/** A saturation and brightness panel over a hue slider. `onChange` receives #rrggbb when a gesture ends. */
export default function CustomColorPicker({ value, onChange }: CustomColorPickerProps): ReactNode {
    const { t } = useTranslation("settings");

    return (
        <ColorPicker
            value={value}
            onCompleteJS={({ hex }) => onChange(hex)}
            boundedThumb
            thumbSize={30}
            sliderThickness={48}
            colorAnnouncementFormat="hex"
            style={{ gap: 10 }}
        >
            <Panel1
                accessibilityLabel={t("colorPicker.shade")}
                accessibilityHint={t("colorPicker.shadeHint")}
                style={{ height: 112, borderRadius: 10 }}
            />
            <HueSlider accessibilityLabel={t("colorPicker.hue")} style={{ borderRadius: 10 }} />
        </ColorPicker>
    );
}
