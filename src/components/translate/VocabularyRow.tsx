import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Badge from "@/components/ui/Badge";
import FavoriteButton from "@/components/word/FavoriteButton";
import WordRow from "@/components/word/WordRow";
import type { VocabularyItem } from "@/domain/documents/document";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import { toWordKey } from "@/models/word";

type VocabularyRowProps = { item: VocabularyItem };

/** A word of a document with its count of occurrences, its level and its star. */
export default function VocabularyRow({ item }: VocabularyRowProps): ReactNode {
    const { t } = useTranslation("fileTranslator");
    const openWord = useOpenWord();
    const { word, occurrenceCount, sentence } = item;

    return (
        <WordRow
            word={word}
            note={occurrenceCount > 1 ? t("vocabulary.occurrences", { count: occurrenceCount }) : null}
            badge={word.level && <Badge label={word.level} />}
            action={<FavoriteButton word={toWordKey(word)} sentence={sentence} />}
            onPress={() => openWord(toWordKey(word))}
        />
    );
}
