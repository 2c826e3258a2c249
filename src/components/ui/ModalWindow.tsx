import type { ReactNode } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import ThemeVariables from "@/components/app/ThemeVariables";
import Scrim from "@/components/ui/Scrim";
import ToastViewport from "@/components/ui/ToastViewport";
import { MIN_TARGET_SIZE } from "@/styles/layout";

type ModalWindowProps = { justifyContent: "center" | "flex-end"; onClose: () => void; children: ReactNode };

/** A separate Android window, which needs its own gesture root and toast viewport. */
export default function ModalWindow({ justifyContent, onClose, children }: ModalWindowProps): ReactNode {
    const insets = useSafeAreaInsets();

    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
            <GestureHandlerRootView style={{ flex: 1 }}>
                <ThemeVariables>
                    <KeyboardAvoidingView
                        behavior="padding"
                        style={{ flex: 1, justifyContent, paddingTop: insets.top + MIN_TARGET_SIZE }}
                    >
                        <Scrim onPress={onClose} />
                        {children}
                    </KeyboardAvoidingView>
                    <ToastViewport />
                </ThemeVariables>
            </GestureHandlerRootView>
        </Modal>
    );
}
