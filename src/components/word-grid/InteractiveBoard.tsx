import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { OUTCOME_STYLES } from "@/components/word-grid/board-style";
import BoardView from "@/components/word-grid/BoardView";
import type { Attempt, GameAction } from "@/domain/word-grid/game-state";
import type { Point } from "@/domain/word-grid/geometry";
import { useContentWidth } from "@/hooks/games/use-content-width";
import type { Board, CellPath } from "@/models/word-grid";

/** In cell units. A shorter movement is a tap. */
const MIN_DRAG_DISTANCE = 0.3;
const OUTCOME_DURATION_MS = 700;

type InteractiveBoardProps = {
    board: Board;
    path: CellPath;
    lastAttempt: Attempt | null;
    onAction: (action: GameAction) => void;
};

/** The board of a running game, as large as its space allows. It briefly colors each attempt by its outcome. */
export default function InteractiveBoard({ board, path, lastAttempt, onAction }: InteractiveBoardProps): ReactNode {
    const contentWidth = useContentWidth();
    const [availableHeight, setAvailableHeight] = useState(contentWidth);
    const [expiredAttempt, setExpiredAttempt] = useState<Attempt | null>(null);
    const shownAttempt = lastAttempt === expiredAttempt ? null : lastAttempt;
    const width = Math.min(contentWidth, availableHeight);
    const cellWidth = width / board.gridSize;

    useEffect(() => {
        if (shownAttempt === null) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setExpiredAttempt(shownAttempt), OUTCOME_DURATION_MS);
        return () => clearTimeout(timeoutId);
    }, [shownAttempt]);

    const toCellUnits = ({ x, y }: Point): Point => ({ x: x / cellWidth, y: y / cellWidth });
    const pan = Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .minDistance(cellWidth * MIN_DRAG_DISTANCE)
        .onBegin((event) => onAction({ type: "pointerDown", point: toCellUnits(event) }))
        .onStart(() => onAction({ type: "dragStart" }))
        .onUpdate((event) => onAction({ type: "dragMove", point: toCellUnits(event) }))
        .onEnd((_event, isReleased) => onAction({ type: isReleased ? "submit" : "clear" }));

    return (
        <View
            className="min-h-40 shrink items-center"
            style={{ height: contentWidth }}
            onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
        >
            <GestureDetector gesture={pan}>
                <View collapsable={false} testID="board">
                    <BoardView
                        board={board}
                        width={width}
                        path={shownAttempt?.path ?? path}
                        pathColor={shownAttempt ? OUTCOME_STYLES[shownAttempt.outcome].color : "accent"}
                        onCellPress={(cellIndex) => onAction({ type: "tap", cellIndex })}
                    />
                </View>
            </GestureDetector>
        </View>
    );
}
