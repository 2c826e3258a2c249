import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

type SkeletonProps = { children: ReactNode };

/** Pulses `children`, which are blocks shaped like the content that is loading. */
export default function Skeleton({ children }: SkeletonProps): ReactNode {
    const { t } = useTranslation();
    const opacity = useSharedValue(1);
    const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.5, { duration: 700 }), -1, true));
    }, [opacity]);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label={t("loading")}
            style={[{ flexGrow: 1, flexShrink: 1, overflow: "hidden" }, animatedStyle]}
        >
            {children}
        </Animated.View>
    );
}
