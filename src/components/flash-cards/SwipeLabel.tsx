import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { clamp, type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import AppText from "@/components/ui/AppText";

// Each label is on the side of the card that stays on screen during its swipe.
const RATINGS = {
    known: {
        frameClassName: "items-start border-success",
        labelClassName: "border-success bg-success-soft",
        color: "success",
    },
    unknown: { frameClassName: "items-end border-error", labelClassName: "border-error bg-error-soft", color: "error" },
} as const;

type SwipeLabelProps = { rating: keyof typeof RATINGS; offset: SharedValue<number>; opaqueOffset: number };

/** Names the rating that a swipe will give. It fades in as `offset` goes from 0 to `opaqueOffset`. */
export default function SwipeLabel({ rating, offset, opaqueOffset }: SwipeLabelProps): ReactNode {
    const { t } = useTranslation("learn");
    const { frameClassName, labelClassName, color } = RATINGS[rating];
    const animatedStyle = useAnimatedStyle(() => ({ opacity: clamp(offset.get() / opaqueOffset, 0, 1) }));

    return (
        <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: "none" }, animatedStyle]}>
            <View className={`flex-1 rounded-dialog border-2 p-3 ${frameClassName}`}>
                <View className={`rounded-full border-2 px-3 py-1.5 ${labelClassName}`}>
                    <AppText variant="button" color={color}>
                        {t(`flashCards.${rating}`)}
                    </AppText>
                </View>
            </View>
        </Animated.View>
    );
}
