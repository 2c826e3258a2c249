import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import DeleteQuoteButton from "@/components/quotes/DeleteQuoteButton";
import QuoteTextField from "@/components/quotes/QuoteTextField";
import FormFooter from "@/components/ui/FormFooter";
import FormScrollView from "@/components/ui/FormScrollView";
import Screen from "@/components/ui/Screen";
import { type QuoteDraft, quoteFormSchema } from "@/domain/quotes/quote-form";
import { useSaveQuote } from "@/hooks/quotes/use-quotes";
import { useLeaveConfirmation } from "@/hooks/use-leave-confirmation";
import type { RootScreenProps } from "@/navigation/root-routes";

/** Edits or deletes the route's `quote`, or without it adds one. */
export default function QuoteEditorScreen({ route, navigation }: RootScreenProps<"QuoteEditor">): ReactNode {
    const { t } = useTranslation(["quotes", "common"]);
    const quote = route.params?.quote;
    const { control, handleSubmit } = useForm({
        resolver: zodResolver(quoteFormSchema),
        defaultValues: { text: quote?.text ?? "", author: quote?.author ?? "" },
    });
    const skipLeaveConfirmation = useLeaveConfirmation(useFormState({ control }).isDirty, "discardChanges");
    const saveMutation = useSaveQuote(quote?.id);

    function closeEditor(): void {
        skipLeaveConfirmation();
        // The list's current filter could hide a new quote.
        navigation.popTo("Quotes", quote ? {} : { filter: "user" }, { merge: true });
    }

    function handleSave(draft: QuoteDraft): void {
        if (saveMutation.isPending) {
            return;
        }
        saveMutation.mutate(draft, { onSuccess: closeEditor });
    }

    return (
        <Screen kind="modal" title={t(quote ? "edit" : "addTitle")}>
            <FormScrollView>
                <QuoteTextField control={control} name="text" />
                <QuoteTextField control={control} name="author" onSubmit={handleSubmit(handleSave)} />
                {quote && <DeleteQuoteButton quoteId={quote.id} onDeleted={closeEditor} />}
            </FormScrollView>
            <FormFooter isSaving={saveMutation.isPending} onSave={handleSubmit(handleSave)} />
        </Screen>
    );
}
