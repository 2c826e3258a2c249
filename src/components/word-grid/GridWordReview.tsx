import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Sheet from "@/components/ui/Sheet";
import BoardView from "@/components/word-grid/BoardView";
import BoardWordList from "@/components/word-grid/BoardWordList";
import { listFoundWords, listMissedWords } from "@/domain/word-grid/word-lists";
import { useContentWidth } from "@/hooks/use-content-width";
import type { BoardWord, Puzzle } from "@/models/word-grid";

type GridWordReviewProps = { puzzle: Puzzle; foundTexts: string[] };

/** The missed and the found words of a finished game. A sheet shows where any of them lies on the board. */
export default function GridWordReview({ puzzle: { board, words }, foundTexts }: GridWordReviewProps): ReactNode {
    const { t } = useTranslation("games");
    const boardWidth = useContentWidth();
    const [shownWord, setShownWord] = useState<BoardWord | null>(null);
    const missedWords = listMissedWords(words, foundTexts);

    return (
        <>
            <BoardWordList
                title={t("grid.result.missed", { wordCount: missedWords.length })}
                words={missedWords}
                onShowPath={setShownWord}
            />
            <BoardWordList
                title={t("grid.found", { wordCount: foundTexts.length })}
                words={listFoundWords(words, foundTexts)}
                onShowPath={setShownWord}
            />
            {shownWord && (
                <Sheet title={shownWord.text} onClose={() => setShownWord(null)}>
                    <BoardView board={board} width={boardWidth} path={shownWord.path} pathColor="accent" />
                </Sheet>
            )}
        </>
    );
}
