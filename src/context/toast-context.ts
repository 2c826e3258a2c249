import { createContext } from "react";

import { useRequiredContext } from "@/context/use-required-context";
import type { Action } from "@/models/action";

export type Toast = { message: string; action?: Action };

export type ToastState = {
    toast: Toast | null;
    /** The most recently mounted viewport, which is the one in the topmost window. */
    activeViewportId: string | undefined;
    registerViewport: (id: string) => () => void;
    dismissToast: () => void;
};

export const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);
export const ToastStateContext = createContext<ToastState | null>(null);

/** Returns a function that shows a short message, replacing the current one. */
export function useShowToast(): (toast: Toast) => void {
    return useRequiredContext(ShowToastContext, "ToastProvider");
}
