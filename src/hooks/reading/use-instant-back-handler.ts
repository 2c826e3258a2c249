import { useEffect } from "react";
import { BackHandler } from "react-native";

import type { InstantWindow } from "@/services/instant-window";

/** Closes the window on a back press while it is in front, before the main root's navigator can consume the press. */
export function useInstantBackHandler(instantWindow: InstantWindow): void {
    useEffect(() => {
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            if (!instantWindow.isInFront()) {
                return false;
            }
            void instantWindow.finish();
            return true;
        });
        return () => subscription.remove();
    }, [instantWindow]);
}
