import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import WordRow from "@/components/word/WordRow";
import { createEmptyRecord, summarizeWord } from "@/domain/lookup/word-record";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import type { FlashCard } from "@/models/flash-card";
import { serializeWordKey } from "@/models/word";

type RatedCardListProps = { rating: "known" | "unknown"; cards: FlashCard[] };

/** The cards of a round that got one rating, each linked to its entry. Renders nothing without cards. */
export default function RatedCardList({ rating, cards }: RatedCardListProps): ReactNode {
    const { t } = useTranslation("learn");
    const openWord = useOpenWord();
    if (cards.length === 0) {
        return null;
    }

    return (
        <Section title={`${t(`flashCards.${rating}`)} · ${cards.length}`} footnote={t(`flashCards.${rating}Footnote`)}>
            <RowGroup testID={`${rating}-cards`}>
                {cards.map((card) => (
                    <WordRow
                        key={serializeWordKey(card)}
                        word={summarizeWord({ ...createEmptyRecord(card), entries: card.entries })}
                        onPress={() => openWord(card)}
                    />
                ))}
            </RowGroup>
        </Section>
    );
}
