import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import { useRequestConfirmation } from "@/context/confirm-context";
import { useShowToast } from "@/context/toast-context";
import type { VocabularyItem } from "@/domain/documents/document";
import { useAddFavorites } from "@/hooks/dictionary/use-favorites";
import { toWordKey } from "@/models/word";

type AddVocabularyButtonProps = { items: VocabularyItem[] };

/** Adds all of `items` to the favorites. It asks first, because favorites are removed only one by one. */
export default function AddVocabularyButton({ items }: AddVocabularyButtonProps): ReactNode {
    const { t } = useTranslation("fileTranslator");
    const requestConfirmation = useRequestConfirmation();
    const showToast = useShowToast();
    const { mutate: addFavorites, isPending } = useAddFavorites();
    const label = t("vocabulary.addAll", { count: items.length });

    function handleAdded(count: number): void {
        showToast({ message: count === 0 ? t("vocabulary.noneAdded") : t("vocabulary.added", { count }) });
    }

    async function handlePress(): Promise<void> {
        const isConfirmed = await requestConfirmation({
            title: `${label}?`,
            message: t("vocabulary.confirmMessage"),
            confirmLabel: t("vocabulary.confirm"),
        });
        if (isConfirmed) {
            const favorites = items.map(({ word, sentence }) => ({ ...toWordKey(word), sentence }));
            addFavorites(favorites, { onSuccess: handleAdded });
        }
    }

    return <Button icon="star-outline" label={label} isBusy={isPending} onPress={handlePress} />;
}
