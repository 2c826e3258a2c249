import { type ReactNode, useCallback, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import AppText from "@/components/ui/AppText";
import Dialog from "@/components/ui/Dialog";
import { type Confirmation, ConfirmContext } from "@/context/confirm-context";

type ConfirmProviderProps = { children: ReactNode };
type PendingConfirmation = Confirmation & { resolve: (isConfirmed: boolean) => void };

/** Shows the dialog behind `useRequestConfirmation`. */
export default function ConfirmProvider({ children }: ConfirmProviderProps): ReactNode {
    const { t } = useTranslation();
    const [pending, setPending] = useState<PendingConfirmation | null>(null);

    const requestConfirmation = useCallback(
        (confirmation: Confirmation) => new Promise<boolean>((resolve) => setPending({ ...confirmation, resolve })),
        [],
    );

    // A request that a newer one replaces resolves to false, so that its caller does not stay pending.
    useEffect(() => () => pending?.resolve(false), [pending]);

    function handleAnswer(isConfirmed: boolean): void {
        pending?.resolve(isConfirmed);
        setPending(null);
    }

    return (
        <ConfirmContext value={requestConfirmation}>
            {children}
            {pending && (
                <Dialog
                    title={pending.title}
                    buttons={
                        <>
                            <Button
                                variant={pending.isDestructive ? "destructive" : "primary"}
                                label={pending.confirmLabel}
                                onPress={() => handleAnswer(true)}
                            />
                            <Button
                                variant="secondary"
                                label={pending.cancelLabel ?? t("actions.cancel")}
                                onPress={() => handleAnswer(false)}
                            />
                        </>
                    }
                    onClose={() => handleAnswer(false)}
                >
                    <AppText color="muted">{pending.message}</AppText>
                </Dialog>
            )}
        </ConfirmContext>
    );
}
