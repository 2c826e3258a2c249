import type { Point } from "@/models/geometry";
import { clampValue } from "@/utils/clamp";

/** Returns the center of the cell at `cellIndex` in cell units: the first cell spans 0 to 1 on both axes. */
export function getCellCenter(cellIndex: number, gridSize: number): Point {
    return { x: (cellIndex % gridSize) + 0.5, y: Math.floor(cellIndex / gridSize) + 0.5 };
}

/** Returns the index of the cell nearest to `point`, which may lie outside the board. */
export function getNearestCell({ x, y }: Point, gridSize: number): number {
    const toLineIndex = (coordinate: number): number => clampValue(Math.floor(coordinate), 0, gridSize - 1);
    return toLineIndex(y) * gridSize + toLineIndex(x);
}

/** Returns the Euclidean distance between two points. */
export function getDistance(start: Point, end: Point): number {
    return Math.hypot(end.x - start.x, end.y - start.y);
}

/** Tests whether two different cells share a side or a corner. */
export function areCellsAdjacent(firstIndex: number, secondIndex: number, gridSize: number): boolean {
    const first = getCellCenter(firstIndex, gridSize);
    const second = getCellCenter(secondIndex, gridSize);
    return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) === 1;
}

/** Lists the indexes of the adjacent cells for each cell index. */
export function createAdjacencyList(gridSize: number): number[][] {
    const cellIndexes = Array.from({ length: gridSize ** 2 }, (_, index) => index);
    return cellIndexes.map((index) =>
        cellIndexes.filter((otherIndex) => areCellsAdjacent(index, otherIndex, gridSize)),
    );
}
