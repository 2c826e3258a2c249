import { type ReactNode, useEffect, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import { OUTCOME_STYLES } from "@/components/word-grid/board-style";
import BoardView from "@/components/word-grid/BoardView";
import { getBoardSize } from "@/domain/word-grid/board-size";
import type { Attempt, GameAction } from "@/domain/word-grid/game-state";
import { useBoardGesture } from "@/hooks/games/use-board-gesture";
import { useContentWidth } from "@/hooks/use-content-width";
import type { Board, CellPath } from "@/models/word-grid";

const OUTCOME_DURATION_MS = 700;

type InteractiveBoardProps = {
    board: Board;
    path: CellPath;
    lastAttempt: Attempt | null;
    onAction: (action: GameAction) => void;
};

/** The board of a running game, as large as its space allows. It briefly colors each attempt by its outcome. */
export default function InteractiveBoard({ board, path, lastAttempt, onAction }: InteractiveBoardProps): ReactNode {
    const widthConstraints = { contentWidth: useContentWidth(), windowWidth: useWindowDimensions().width };
    const [maxHeight, setMaxHeight] = useState<number>();
    const [expiredAttempt, setExpiredAttempt] = useState<Attempt | null>(null);
    const shownAttempt = lastAttempt === expiredAttempt ? null : lastAttempt;
    const preferredSize = getBoardSize(board.gridSize, widthConstraints);
    const size = getBoardSize(board.gridSize, { ...widthConstraints, maxHeight });
    const { gesture, pressedCellIndex } = useBoardGesture(board.gridSize, size, onAction);

    useEffect(() => {
        if (shownAttempt === null) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setExpiredAttempt(shownAttempt), OUTCOME_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [shownAttempt]);

    return (
        <View
            className="min-h-40 shrink items-center self-center"
            style={preferredSize}
            onLayout={(event) => setMaxHeight(event.nativeEvent.layout.height)}
        >
            <GestureDetector gesture={gesture}>
                <View collapsable={false} testID="board">
                    <BoardView
                        board={board}
                        {...size}
                        path={shownAttempt?.path ?? path}
                        pathColor={shownAttempt ? OUTCOME_STYLES[shownAttempt.outcome].color : "accent"}
                        pressedCellIndex={pressedCellIndex}
                        onCellActivate={(cellIndex) => onAction({ type: "tap", cellIndex })}
                    />
                </View>
            </GestureDetector>
        </View>
    );
}
