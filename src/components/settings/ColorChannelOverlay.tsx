import { colord } from "colord";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { clampValue } from "@/utils/clamp";

const CHANNELS = [
    { key: "s", name: "saturation", max: 100, step: 10 },
    { key: "v", name: "brightness", max: 100, step: 10 },
    { key: "h", name: "hue", max: 360, step: 15 },
] as const;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const styles = StyleSheet.create({
    overlay: { position: "absolute", inset: 0, pointerEvents: "box-none" },
    slider: { flex: 1, pointerEvents: "box-none" },
});

type ColorChannelOverlayProps = { value: string; onChange: (color: string) => void };

/** An invisible slider for each HSV channel of `value`, for screen readers. Touches pass through it. */
export default function ColorChannelOverlay({ value, onChange }: ColorChannelOverlayProps): ReactNode {
    const { t } = useTranslation("settings");
    // A hex color keeps neither the hue of a gray nor the saturation of black.
    const [adjustedHsv, setAdjustedHsv] = useState(() => colord(value).toHsv());
    const hsv = colord(value).isEqual(adjustedHsv) ? adjustedHsv : colord(value).toHsv();

    function handleAction({ key, max, step }: (typeof CHANNELS)[number], actionName: string): void {
        const channelValue = hsv[key] + (actionName === "increment" ? step : -step);
        const nextHsv = { ...hsv, [key]: clampValue(channelValue, 0, max) };
        setAdjustedHsv(nextHsv);
        onChange(colord(nextHsv).toHex());
    }

    return (
        <View style={styles.overlay}>
            {CHANNELS.map((channel) => (
                <View
                    key={channel.key}
                    accessible
                    role="slider"
                    aria-label={t(`colorPicker.${channel.name}`)}
                    aria-valuemin={0}
                    aria-valuemax={channel.max}
                    aria-valuenow={hsv[channel.key]}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={({ nativeEvent }) => handleAction(channel, nativeEvent.actionName)}
                    style={styles.slider}
                />
            ))}
        </View>
    );
}
