import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import Button from "@/components/controls/Button";
import ScreenFooter from "@/components/ui/ScreenFooter";
import FoundWordChips from "@/components/word-grid/FoundWordChips";
import GameStatus from "@/components/word-grid/GameStatus";
import InteractiveBoard from "@/components/word-grid/InteractiveBoard";
import SelectionBar from "@/components/word-grid/SelectionBar";
import { useServices } from "@/context/runtime-context";
import { scoreGame, scoreWords } from "@/domain/word-grid/scoring";
import { useSaveGameScore } from "@/hooks/games/use-game-scores";
import { useGridGame } from "@/hooks/games/use-grid-game";
import { useStopwatch } from "@/hooks/games/use-stopwatch";
import type { FinishedGame, Puzzle } from "@/models/word-grid";

/** In a lower window, full-size tiles and a footer would take their height from the board. */
const MIN_FULL_LAYOUT_HEIGHT = 840;

type GridGameProps = { puzzle: Puzzle; onFinish: (game: FinishedGame) => void };

/** A running game on `puzzle`. Calls `onFinish` once its score is saved, or at once when it has none. */
export default function GridGame({ puzzle, onFinish }: GridGameProps): ReactNode {
    const { t } = useTranslation("games");
    const { clock } = useServices();
    const saveScore = useSaveGameScore();
    const elapsedSec = useStopwatch(!saveScore.isPending);
    const isCompact = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
    const [state, dispatch] = useGridGame(puzzle);
    const { path, foundTexts, lastAttempt } = state;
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

    const status = { elapsedSec, score: scoreWords(foundTexts), isCompact };
    const finishButton = <Button label={t("grid.finish")} isBusy={saveScore.isPending} onPress={handleFinish} />;

    return (
        <>
            <View className={`flex-1 px-4 ${isCompact ? "pb-3" : "pt-3"}`}>
                {!isCompact && <GameStatus {...status} />}
                <SelectionBar board={board} state={state} onAction={dispatch} />
                <InteractiveBoard board={board} path={path} lastAttempt={lastAttempt} onAction={dispatch} />
                <FoundWordChips words={words} foundTexts={foundTexts} isCompact={isCompact} />
                {isCompact && <GameStatus {...status} action={finishButton} />}
            </View>
            {!isCompact && <ScreenFooter>{finishButton}</ScreenFooter>}
        </>
    );
}
