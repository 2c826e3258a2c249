import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";

type SliderRowProps = {
    icon: IconName;
    label: string;
    /** Replaces `label` for screen readers where two rows of a screen share one. */
    accessibleName?: string;
    min: number;
    max: number;
    step?: number;
    value: number;
    onChange: (value: number) => void;
};

/** A row that sets a number by dragging, or one step at a time with its two buttons. */
export default function SliderRow({
    icon,
    label,
    accessibleName = label,
    min,
    max,
    step = 1,
    value,
    onChange,
}: SliderRowProps): ReactNode {
    const { t } = useTranslation("settings");
    const { colors } = useTheme();

    return (
        <View className="pb-1 pt-3.5">
            <View className="flex-row items-center gap-3 px-4">
                <Icon name={icon} />
                <AppText className="flex-1">{label}</AppText>
                <AppText accessibilityLiveRegion="polite" variant="bodyStrong" color="accent">
                    {value}
                </AppText>
            </View>
            <View className="flex-row items-center px-0.5">
                <IconButton
                    icon="remove"
                    label={t("slider.decrease", { label: accessibleName })}
                    isDisabled={value <= min}
                    onPress={() => onChange(Math.max(min, value - step))}
                />
                <Slider
                    // Only React Native's core components translate aria-label.
                    accessibilityLabel={accessibleName}
                    minimumValue={min}
                    maximumValue={max}
                    step={step}
                    value={value}
                    onValueChange={(sliderValue) => onChange(Math.round(sliderValue))}
                    minimumTrackTintColor={colors.accent}
                    maximumTrackTintColor={colors.muted}
                    thumbTintColor={colors.accent}
                    style={{ flex: 1, height: 48 }}
                />
                <IconButton
                    icon="add"
                    label={t("slider.increase", { label: accessibleName })}
                    isDisabled={value >= max}
                    onPress={() => onChange(Math.min(max, value + step))}
                />
            </View>
        </View>
    );
}
