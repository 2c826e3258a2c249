import { type ReactNode, useEffect, useId } from "react";
import { Pressable, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import AppText from "@/components/ui/AppText";
import { ToastStateContext } from "@/context/toast-context";
import { useRequiredContext } from "@/context/use-required-context";

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 80;

/** Draws the current toast if its window is the topmost one. */
export default function ToastViewport(): ReactNode {
    const { toast, activeViewportId, registerViewport, dismissToast } = useRequiredContext(
        ToastStateContext,
        "ToastProvider",
    );
    const id = useId();
    const insets = useSafeAreaInsets();
    const keyboardHeight = useKeyboardState((state) => state.height);

    useEffect(() => registerViewport(id), [id, registerViewport]);

    function handleActionPress(): void {
        dismissToast();
        toast?.action?.onPress();
    }

    if (toast === null || activeViewportId !== id) {
        return null;
    }
    return (
        <View
            role="alert"
            className="absolute inset-x-4 min-h-12 flex-row flex-wrap items-center justify-end rounded-button bg-foreground"
            style={{
                bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET,
                pointerEvents: toast.action ? "auto" : "none",
            }}
        >
            <AppText variant="detail" color="background" className="grow basis-3/5 px-4 py-3.5">
                {toast.message}
            </AppText>
            {toast.action && (
                <Pressable
                    role="button"
                    onPress={handleActionPress}
                    className="min-h-12 justify-center px-4 active:opacity-60"
                >
                    <AppText variant="detailStrong" color="background" className="underline">
                        {toast.action.label}
                    </AppText>
                </Pressable>
            )}
        </View>
    );
}
