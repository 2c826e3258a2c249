import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { useRequestConfirmation } from "@/context/confirm-context";

/**
 * Asks before the screen is removed, by a button or by the hardware back key, while `isEnabled`.
 * Returns a function to call before navigating away on purpose, such as after a save.
 */
export function useLeaveConfirmation(isEnabled: boolean, prompt: "discardChanges" | "leaveRun"): () => void {
    const navigation = useNavigation();
    const requestConfirmation = useRequestConfirmation();
    const { t } = useTranslation();
    const isSkippedRef = useRef(false);

    usePreventRemove(isEnabled, async ({ data }) => {
        const confirmation = { ...t(prompt, { returnObjects: true }), isDestructive: true };
        if (isSkippedRef.current || (await requestConfirmation(confirmation))) {
            navigation.dispatch(data.action);
        }
    });

    return () => {
        isSkippedRef.current = true;
    };
}
