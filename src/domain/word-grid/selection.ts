import { areCellsAdjacent, getCellCenter, getDistance, getNearestCell } from "@/domain/word-grid/geometry";
import type { Point } from "@/models/geometry";
import type { Board, CellPath } from "@/models/word-grid";

/** In cell units. The corners of a cell are inactive, so that an imprecise diagonal selects no cell beside it. */
const HIT_RADIUS = 0.42;
const SAMPLE_SPACING = 0.1;

/** Returns the text that `path` spells on `board`. */
export function spellPath(board: Board, path: CellPath): string {
    return path.map((cellIndex) => board.letters[cellIndex]).join("");
}

function canAppendCell(path: CellPath, cellIndex: number, gridSize: number): boolean {
    return path.length > 0 && !path.includes(cellIndex) && areCellsAdjacent(path[path.length - 1], cellIndex, gridSize);
}

/** Returns a path that spells `text` on `board` and starts with `prefixPath`, or null if there is none. */
export function findPath(board: Board, text: string, prefixPath: CellPath = []): CellPath | null {
    if (prefixPath.length === text.length) {
        return prefixPath;
    }
    for (const [cellIndex, letter] of board.letters.entries()) {
        const isNextCell =
            letter === text[prefixPath.length] &&
            (prefixPath.length === 0 || canAppendCell(prefixPath, cellIndex, board.gridSize));
        const path = isNextCell ? findPath(board, text, [...prefixPath, cellIndex]) : null;
        if (path !== null) {
            return path;
        }
    }
    return null;
}

function applyDragPoint(path: CellPath, point: Point, gridSize: number): CellPath {
    const cellIndex = getNearestCell(point, gridSize);
    if (getDistance(point, getCellCenter(cellIndex, gridSize)) > HIT_RADIUS) {
        return path;
    }
    if (cellIndex === path[path.length - 2]) {
        return path.slice(0, -1);
    }
    return canAppendCell(path, cellIndex, gridSize) ? [...path, cellIndex] : path;
}

/**
 * Applies a pointer movement from `start` to `end`: an adjacent cell extends `path`, and the previous cell shortens it.
 * The whole segment is sampled, because a fast drag crosses several cells between two events.
 */
export function applyDrag(path: CellPath, start: Point, end: Point, gridSize: number): CellPath {
    const sampleCount = Math.ceil(getDistance(start, end) / SAMPLE_SPACING);
    let nextPath = path;
    for (let sampleIndex = 1; sampleIndex <= sampleCount; sampleIndex += 1) {
        const fraction = sampleIndex / sampleCount;
        const point = { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
        nextPath = applyDragPoint(nextPath, point, gridSize);
    }
    return nextPath;
}

/** Applies a tap: a selected cell is removed with those after it, an adjacent one is added, any other starts anew. */
export function applyTap(path: CellPath, cellIndex: number, gridSize: number): CellPath {
    if (path.includes(cellIndex)) {
        return path.slice(0, path.indexOf(cellIndex));
    }
    return canAppendCell(path, cellIndex, gridSize) ? [...path, cellIndex] : [cellIndex];
}
