import { createContext } from "react";

import { useRequiredContext } from "@/context/use-required-context";

export type Confirmation = {
    title: string;
    message: string;
    confirmLabel: string;
    cancelLabel?: string;
    isDestructive?: boolean;
};

type RequestConfirmation = (confirmation: Confirmation) => Promise<boolean>;

export const ConfirmContext = createContext<RequestConfirmation | null>(null);

/** Returns a function that asks a question in a dialog and resolves to whether the user confirmed. */
export function useRequestConfirmation(): RequestConfirmation {
    return useRequiredContext(ConfirmContext, "ConfirmProvider");
}
