import { type ReactNode, useEffect } from "react";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Scrim from "@/components/ui/Scrim";
import SheetSurface from "@/components/ui/SheetSurface";
import { MIN_TARGET_SIZE } from "@/styles/layout";

const MAX_SHEET_WIDTH = 640;
const ENTRANCE_DISTANCE = 48;
const ENTRANCE_DURATION_MS = 180;

type OverlaySheetProps = { onClose: () => void; children: ReactNode };

/** A sheet in the activity's own window. A `Modal` would take the focus that the activity needs for the clipboard. */
export default function OverlaySheet({ onClose, children }: OverlaySheetProps): ReactNode {
    const insets = useSafeAreaInsets();
    const progress = useSharedValue(0);
    const entranceStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ translateY: (1 - progress.get()) * ENTRANCE_DISTANCE }],
    }));

    useEffect(() => {
        progress.set(withTiming(1, { duration: ENTRANCE_DURATION_MS }));
    }, [progress]);

    const padding = { paddingTop: insets.top + MIN_TARGET_SIZE, paddingLeft: insets.left, paddingRight: insets.right };
    return (
        <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, alignItems: "center", justifyContent: "flex-end", ...padding }}
        >
            <Scrim onPress={onClose} />
            <Animated.View style={[{ flexShrink: 1, width: "100%", maxWidth: MAX_SHEET_WIDTH }, entranceStyle]}>
                <SheetSurface onClose={onClose}>{children}</SheetSurface>
            </Animated.View>
        </KeyboardAvoidingView>
    );
}
