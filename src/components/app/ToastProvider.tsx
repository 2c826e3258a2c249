import { type ReactNode, useCallback, useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import ToastViewport from "@/components/ui/ToastViewport";
import { ShowToastContext, type Toast, ToastStateContext } from "@/context/toast-context";

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

type ToastProviderProps = { children: ReactNode };

/** Holds the current toast and dismisses it after its duration. */
export default function ToastProvider({ children }: ToastProviderProps): ReactNode {
    const [toast, setToast] = useState<Toast | null>(null);
    const [viewportIds, setViewportIds] = useState<string[]>([]);

    const registerViewport = useCallback((id: string) => {
        setViewportIds((ids) => [...ids, id]);
        return () => setViewportIds((ids) => ids.filter((otherId) => otherId !== id));
    }, []);

    useEffect(() => {
        if (toast === null) {
            return undefined;
        }
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timeoutId = setTimeout(() => setToast(null), toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [toast]);

    const state = { toast, activeViewportId: viewportIds.at(-1), registerViewport, dismissToast: () => setToast(null) };
    return (
        <ShowToastContext value={setToast}>
            <ToastStateContext value={state}>
                {children}
                <ToastViewport />
            </ToastStateContext>
        </ShowToastContext>
    );
}
