import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";

import Chip from "@/components/controls/Chip";
import AppText from "@/components/ui/AppText";
import SectionLabel from "@/components/ui/SectionLabel";
import { listFoundWords, listMissedWords } from "@/domain/word-grid/word-lists";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import { useEnglishSummaries } from "@/hooks/games/use-english-summaries";
import type { BoardWord } from "@/models/word-grid";

type FoundWordChipsProps = { words: BoardWord[]; foundTexts: string[]; isCompact: boolean };

/** The words found so far with their first meanings. Each opens its entry. `isCompact` puts the label in their row. */
export default function FoundWordChips({ words, foundTexts, isCompact }: FoundWordChipsProps): ReactNode {
    const { t } = useTranslation("games");
    const openWord = useOpenWord();
    const { data: foundWords = [] } = useEnglishSummaries(listFoundWords(words, foundTexts));

    return (
        <ScrollView className="min-h-12 flex-1" contentContainerClassName="flex-row flex-wrap items-center gap-x-2">
            {foundTexts.length === 0 ? (
                <AppText variant="detail" color="muted" className="flex-1 pt-2 text-center">
                    {t("grid.noneFound", { count: listMissedWords(words, foundTexts).length })}
                </AppText>
            ) : (
                <SectionLabel className={isCompact ? "py-3" : "w-full pt-2"}>
                    {t("grid.found", { wordCount: foundTexts.length })}
                </SectionLabel>
            )}
            {foundWords.map((word) => (
                <Chip
                    key={word.text}
                    role="link"
                    label={`${word.text} · ${word.meanings[0]}`}
                    onPress={() => openWord(word)}
                />
            ))}
        </ScrollView>
    );
}
