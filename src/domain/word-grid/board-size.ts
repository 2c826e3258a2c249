import type { Size } from "@/models/geometry";

const MIN_CELL_SIZE = 48;
/** Keeps the centers of the outer cells over 30 dp from the window's edges, where Android's back gesture starts. */
const MIN_EDGE_MARGIN = 12;

type BoardConstraints = { contentWidth: number; windowWidth: number; maxHeight?: number };

/** Returns a square of `contentWidth`, enlarged towards 48 dp cells as far as `windowWidth` and `maxHeight` allow. */
export function getBoardSize(
    gridSize: number,
    { contentWidth, windowWidth, maxHeight = Infinity }: BoardConstraints,
): Size {
    const sideLength = Math.max(gridSize * MIN_CELL_SIZE, Math.min(contentWidth, maxHeight));
    return {
        width: Math.min(sideLength, windowWidth - 2 * MIN_EDGE_MARGIN),
        height: Math.min(sideLength, maxHeight),
    };
}
