import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { clampValue } from "@/utils/clamp";

const BUBBLE_SIZE = 56;
const DISMISS_TARGET_OFFSET = 180;
const CIRCLE_CLASS_NAME = "absolute h-14 w-14 items-center justify-center rounded-full";

// react-native-web implements "box-none" only in compiled styles.
const styles = StyleSheet.create({ overlay: { position: "absolute", inset: 0, pointerEvents: "box-none" } });

type FloatingBubbleProps = { onPress: () => void; onDismiss: () => void };

/** Stands in for the native bubble: it snaps to the nearer edge, and a drop on the target dismisses it. */
export default function FloatingBubble({ onPress, onDismiss }: FloatingBubbleProps): ReactNode {
    const [screenSize, setScreenSize] = useState({ width: 0, height: 0 });
    const [restPosition, setRestPosition] = useState({ isOnLeft: false, top: 8 });
    const [translation, setTranslation] = useState<{ translationX: number; translationY: number } | null>(null);
    const maxLeft = screenSize.width - BUBBLE_SIZE;
    const target = { left: maxLeft / 2, top: screenSize.height - DISMISS_TARGET_OFFSET };

    function getPosition({ translationX = 0, translationY = 0 }): { left: number; top: number } {
        return { left: (restPosition.isOnLeft ? 0 : maxLeft) + translationX, top: restPosition.top + translationY };
    }

    function handleDrop({ left, top }: { left: number; top: number }): void {
        setTranslation(null);
        if (Math.hypot(left - target.left, top - target.top) < BUBBLE_SIZE) {
            onDismiss();
            return;
        }
        const maxTop = screenSize.height - BUBBLE_SIZE;
        setRestPosition({ isOnLeft: left < maxLeft / 2, top: clampValue(top, 0, maxTop) });
    }

    const pan = Gesture.Pan()
        .runOnJS(true)
        .onUpdate((event) => setTranslation(event))
        .onEnd((event) => handleDrop(getPosition(event)));
    const tap = Gesture.Tap()
        .runOnJS(true)
        .onStart(() => onPress());

    return (
        <View style={styles.overlay} onLayout={(event) => setScreenSize(event.nativeEvent.layout)}>
            {translation !== null && (
                <View className={`${CIRCLE_CLASS_NAME} bg-foreground`} style={target}>
                    <Icon name="close" color="background" size={28} />
                </View>
            )}
            <GestureDetector gesture={Gesture.Race(pan, tap)}>
                <View
                    role="button"
                    aria-label="Slovko bubble"
                    className={`${CIRCLE_CLASS_NAME} bg-accent`}
                    style={getPosition(translation ?? {})}
                >
                    <AppText variant="headwordMedium" color="on-accent">
                        š
                    </AppText>
                </View>
            </GestureDetector>
        </View>
    );
}
