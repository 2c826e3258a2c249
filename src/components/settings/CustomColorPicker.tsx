import type { ReactNode } from "react";
import { View } from "react-native";
import ColorPicker, { HueSlider, Panel1 } from "reanimated-color-picker";

import ColorChannelOverlay from "@/components/settings/ColorChannelOverlay";

type CustomColorPickerProps = { value: string; onChange: (color: string) => void };

/** A saturation and brightness panel over a hue slider. `onChange` receives #rrggbb when a gesture ends. */
export default function CustomColorPicker({ value, onChange }: CustomColorPickerProps): ReactNode {
    return (
        <View testID="color-picker">
            {/* The library's values, actions and announcements for screen readers are hard-coded in English. */}
            <View importantForAccessibility="no-hide-descendants">
                <ColorPicker
                    value={value}
                    onCompleteJS={({ hex }) => onChange(hex)}
                    boundedThumb
                    thumbSize={30}
                    sliderThickness={48}
                    enableColorAnnouncements={false}
                    style={{ gap: 10 }}
                >
                    <Panel1 style={{ height: 112, borderRadius: 10 }} />
                    <HueSlider style={{ borderRadius: 10 }} />
                </ColorPicker>
            </View>
            <ColorChannelOverlay value={value} onChange={onChange} />
        </View>
    );
}
