import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

const FLIP_DURATION_MS = 350;
const PERSPECTIVE = 1200;
const MIN_WINDOW_HEIGHT_RATIO = 0.48;
const HIDDEN_ANGLES = { front: 180, back: -180 };

type CardFaceProps = { side: "front" | "back"; isVisible: boolean; children: ReactNode };

/** One side of a flash card, which turns to or away from the user. The back sets the size and the front covers it. */
export default function CardFace({ side, isVisible, children }: CardFaceProps): ReactNode {
    const { height } = useWindowDimensions();
    const targetAngle = isVisible ? 0 : HIDDEN_ANGLES[side];
    const angle = useDerivedValue(() => withTiming(targetAngle, { duration: FLIP_DURATION_MS }));
    const animatedStyle = useAnimatedStyle(() => ({
        // Android applies backfaceVisibility by overwriting the opacity, so the opacity is set directly.
        opacity: Math.abs(angle.get()) < 90 ? 1 : 0,
        transform: [{ perspective: PERSPECTIVE }, { rotateY: `${angle.get()}deg` }],
    }));

    return (
        <Animated.View aria-hidden={!isVisible} style={[side === "front" && StyleSheet.absoluteFill, animatedStyle]}>
            <View
                style={{ minHeight: height * MIN_WINDOW_HEIGHT_RATIO }}
                className="grow items-center justify-center gap-3 rounded-dialog border border-accent bg-card p-4"
            >
                {children}
            </View>
        </Animated.View>
    );
}
