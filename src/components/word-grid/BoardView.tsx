import type { ReactNode } from "react";
import { View } from "react-native";

import type { PathColor } from "@/components/word-grid/board-style";
import BoardBackground from "@/components/word-grid/BoardBackground";
import BoardCell from "@/components/word-grid/BoardCell";
import type { Board, CellPath } from "@/models/word-grid";

type BoardViewProps = {
    board: Board;
    width: number;
    /** Defaults to `width`. */
    height?: number;
    path: CellPath;
    pathColor: PathColor;
    pressedCellIndex?: number | null;
    onCellActivate?: (cellIndex: number) => void;
};

/** A board of letters with `path` highlighted. */
export default function BoardView({
    board,
    width,
    height = width,
    path,
    pathColor,
    pressedCellIndex,
    onCellActivate,
}: BoardViewProps): ReactNode {
    return (
        <View className="self-center" style={{ width, height }}>
            <BoardBackground gridSize={board.gridSize} tileColor="card" path={path} pathColor={pathColor} />
            {board.letters.map((_, cellIndex) => (
                <BoardCell
                    key={cellIndex}
                    board={board}
                    cellIndex={cellIndex}
                    width={width / board.gridSize}
                    height={height / board.gridSize}
                    color={path.includes(cellIndex) ? pathColor : null}
                    isPressed={cellIndex === pressedCellIndex}
                    onActivate={onCellActivate}
                />
            ))}
        </View>
    );
}
