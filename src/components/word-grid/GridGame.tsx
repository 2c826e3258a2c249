import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/controls/Button";
import ScreenFooter from "@/components/ui/ScreenFooter";
import FoundWordChips from "@/components/word-grid/FoundWordChips";
import GameStatus from "@/components/word-grid/GameStatus";
import InteractiveBoard from "@/components/word-grid/InteractiveBoard";
import SelectionBar from "@/components/word-grid/SelectionBar";
import { useServices } from "@/context/runtime-context";
import { scoreGame, scoreWords } from "@/domain/word-grid/scoring";
import { spellPath } from "@/domain/word-grid/selection";
import { useSaveGameScore } from "@/hooks/games/use-game-scores";
import { useGridGame } from "@/hooks/games/use-grid-game";
import { useStopwatch } from "@/hooks/games/use-stopwatch";
import type { FinishedGame, Puzzle } from "@/models/word-grid";

type GridGameProps = { puzzle: Puzzle; onFinish: (game: FinishedGame) => void };

/** A running game on `puzzle`. Calls `onFinish` once its score is saved, or at once when it has none. */
export default function GridGame({ puzzle, onFinish }: GridGameProps): ReactNode {
    const { t } = useTranslation("games");
    const { clock } = useServices();
    const saveScore = useSaveGameScore();
    const elapsedSec = useStopwatch(!saveScore.isPending);
    const [{ path, isDragging, foundTexts, lastAttempt }, dispatch] = useGridGame(puzzle);
    const { board, words } = puzzle;

    function handleFinish(): void {
        const game = { foundTexts, durationSec: elapsedSec, playedAt: clock.getNow().toISOString() };
        const score = scoreGame(foundTexts, elapsedSec);
        if (score === null) {
            onFinish(game);
            return;
        }
        saveScore.mutate({ ...game, gridSize: board.gridSize, score }, { onSuccess: () => onFinish(game) });
    }

    return (
        <>
            <View className="flex-1 px-4 pt-3">
                <GameStatus elapsedSec={elapsedSec} score={scoreWords(foundTexts)} />
                <SelectionBar
                    text={spellPath(board, path)}
                    isDragging={isDragging}
                    lastAttempt={lastAttempt}
                    onAction={dispatch}
                />
                <InteractiveBoard board={board} path={path} lastAttempt={lastAttempt} onAction={dispatch} />
                <FoundWordChips words={words} foundTexts={foundTexts} />
            </View>
            <ScreenFooter>
                <Button label={t("grid.finish")} isBusy={saveScore.isPending} onPress={handleFinish} />
            </ScreenFooter>
        </>
    );
}
