import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withSpring, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import SwipeLabel from "@/components/flash-cards/SwipeLabel";

const SWIPE_DISTANCE = 100;
/** A flick counts with the distance that it would cover in this time. */
const VELOCITY_PROJECTION_SEC = 0.08;
const ACTIVATION_DISTANCE = 12;
const MAX_VERTICAL_DRIFT = 24;
const MAX_TILT_DEGREES = 12;
const EXIT_DURATION_MS = 180;

type SwipeableCardProps = { onSwipe: (isKnown: boolean) => void; children: ReactNode };

/** Follows a horizontal drag. Released far enough to the right it means "known", to the left "unknown". */
export default function SwipeableCard({ onSwipe, children }: SwipeableCardProps): ReactNode {
    const { width } = useWindowDimensions();
    const offset = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offset.get() }, { rotate: `${(offset.get() / width) * MAX_TILT_DEGREES}deg` }],
    }));

    const panGesture = Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .failOffsetY([-MAX_VERTICAL_DRIFT, MAX_VERTICAL_DRIFT])
        .onUpdate(({ translationX }) => offset.set(translationX))
        .onEnd(({ translationX, velocityX }, isCompleted) => {
            const direction = Math.sign(translationX);
            const projectedDistance = (translationX + velocityX * VELOCITY_PROJECTION_SEC) * direction;
            if (!isCompleted || projectedDistance < SWIPE_DISTANCE) {
                offset.set(withSpring(0));
                return;
            }
            offset.set(
                withTiming(direction * width, { duration: EXIT_DURATION_MS }, (isFinished) => {
                    if (isFinished) {
                        scheduleOnRN(onSwipe, direction > 0);
                    }
                }),
            );
        });

    return (
        <GestureDetector gesture={panGesture}>
            <Animated.View style={animatedStyle}>
                {children}
                <SwipeLabel rating="known" offset={offset} opaqueOffset={SWIPE_DISTANCE} />
                <SwipeLabel rating="unknown" offset={offset} opaqueOffset={-SWIPE_DISTANCE} />
            </Animated.View>
        </GestureDetector>
    );
}
