import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import IconButton from "@/components/controls/IconButton";
import WordListSkeleton from "@/components/skeletons/WordListSkeleton";
import QueryView from "@/components/ui/QueryView";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import WordRow from "@/components/word/WordRow";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import { useEnglishSummaries } from "@/hooks/games/use-english-summaries";
import type { BoardWord } from "@/models/word-grid";

const INITIAL_ROW_COUNT = 6;
const PAGE_SIZE = 20;

type BoardWordListProps = { title: string; words: BoardWord[]; onShowPath: (word: BoardWord) => void };

/** The first of `words` with their meanings, and a button for more. Renders nothing for an empty list. */
export default function BoardWordList({ title, words, onShowPath }: BoardWordListProps): ReactNode {
    const { t } = useTranslation(["games", "word"]);
    const openWord = useOpenWord();
    const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
    const query = useEnglishSummaries(words.slice(0, rowCount));

    if (words.length === 0) {
        return null;
    }
    return (
        <Section title={title}>
            <QueryView query={query} skeleton={<WordListSkeleton />}>
                {(shownWords) => (
                    <RowGroup>
                        {shownWords.map((word) => (
                            <WordRow
                                key={word.text}
                                word={{ ...word, headword: word.text }}
                                note={word.form && t(`word:forms.${word.form.kind}`, { headword: word.headword })}
                                onPress={() => openWord(word)}
                                action={
                                    <IconButton
                                        icon="grid-outline"
                                        size={20}
                                        label={t("grid.result.showOnBoard", { text: word.text })}
                                        onPress={() => onShowPath(word)}
                                    />
                                }
                            />
                        ))}
                        {words.length > rowCount && (
                            <Button
                                variant="text"
                                label={t("grid.result.showMore")}
                                onPress={() => setRowCount(rowCount + PAGE_SIZE)}
                            />
                        )}
                    </RowGroup>
                )}
            </QueryView>
        </Section>
    );
}
