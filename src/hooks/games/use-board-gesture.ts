import { useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

import type { GameAction } from "@/domain/word-grid/game-state";
import { getNearestCell } from "@/domain/word-grid/geometry";
import { createPressGesture } from "@/hooks/create-press-gesture";
import type { Point, Size } from "@/models/geometry";

/** In cell units. A shorter movement is a tap. */
const MIN_DRAG_DISTANCE = 0.3;

type BoardGesture = { gesture: ComposedGesture; pressedCellIndex: number | null };

/** Translates drags and taps on a board of `boardSize` into game actions. */
export function useBoardGesture(
    gridSize: number,
    boardSize: Size,
    onAction: (action: GameAction) => void,
): BoardGesture {
    const [pressedCellIndex, setPressedCellIndex] = useState<number | null>(null);
    const cellWidth = boardSize.width / gridSize;
    const cellHeight = boardSize.height / gridSize;
    const toCellUnits = ({ x, y }: Point): Point => ({ x: x / cellWidth, y: y / cellHeight });
    const toCellIndex = (position: Point): number => getNearestCell(toCellUnits(position), gridSize);

    const pan = Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .minDistance(cellWidth * MIN_DRAG_DISTANCE)
        .onBegin((event) => onAction({ type: "pointerDown", point: toCellUnits(event) }))
        .onStart(() => onAction({ type: "dragStart" }))
        .onUpdate((event) => onAction({ type: "dragMove", point: toCellUnits(event) }))
        .onEnd((_event, isReleased) => onAction({ type: isReleased ? "submit" : "clear" }));
    const tap = createPressGesture()
        .onBegin((event) => setPressedCellIndex(toCellIndex(event)))
        .onStart((event) => onAction({ type: "tap", cellIndex: toCellIndex(event) }))
        .onFinalize(() => setPressedCellIndex(null));

    return { gesture: Gesture.Race(pan, tap), pressedCellIndex };
}
