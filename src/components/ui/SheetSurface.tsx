import type { ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";

const DISMISS_DISTANCE = 80;

type SheetSurfaceProps = { onClose: () => void; children: ReactNode };

/** The panel of a bottom sheet. Dragging its handle down calls `onClose`. */
export default function SheetSurface({ onClose, children }: SheetSurfaceProps): ReactNode {
    const insets = useSafeAreaInsets();
    const dragOffset = useSharedValue(0);
    const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

    const pan = Gesture.Pan()
        .onUpdate((event) => {
            dragOffset.set(Math.max(0, event.translationY));
        })
        .onEnd((event) => {
            if (event.translationY > DISMISS_DISTANCE) {
                scheduleOnRN(onClose);
            }
            dragOffset.set(withTiming(0));
        });

    return (
        <Animated.View style={[{ flexShrink: 1 }, animatedStyle]}>
            <View className="shrink rounded-t-sheet bg-background" style={{ paddingBottom: insets.bottom }}>
                <GestureDetector gesture={pan}>
                    <View collapsable={false} className="h-7 items-center justify-center">
                        <View className="h-1 w-9 rounded-full bg-border" />
                    </View>
                </GestureDetector>
                {children}
            </View>
        </Animated.View>
    );
}
