import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import { useRequestConfirmation } from "@/context/confirm-context";
import { useDeleteQuote } from "@/hooks/quotes/use-quotes";

type DeleteQuoteButtonProps = { quoteId: string; onDeleted: () => void };

/** Deletes one of the user's quotes after asking. */
export default function DeleteQuoteButton({ quoteId, onDeleted }: DeleteQuoteButtonProps): ReactNode {
    const { t } = useTranslation("quotes");
    const requestConfirmation = useRequestConfirmation();
    const mutation = useDeleteQuote();

    async function handlePress(): Promise<void> {
        if (await requestConfirmation({ ...t("deleteConfirmation", { returnObjects: true }), isDestructive: true })) {
            mutation.mutate(quoteId, { onSuccess: onDeleted });
        }
    }

    return <Button variant="destructive" label={t("delete")} isBusy={mutation.isPending} onPress={handlePress} />;
}
