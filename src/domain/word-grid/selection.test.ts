import * as fc from "fast-check";

import { areCellsAdjacent, getCellCenter } from "./geometry";
import { applyDrag, applyTap, findPath, spellPath } from "./selection";

const GRID_SIZE = 4;

/** Drags from the center of the first cell through each of `coordinates`. */
function dragFromFirstCell(...coordinates: [x: number, y: number][]) {
    const points = [getCellCenter(0, GRID_SIZE), ...coordinates.map(([x, y]) => ({ x, y }))];
    return points.slice(1).reduce((path, point, index) => applyDrag(path, points[index], point, GRID_SIZE), [0]);
}

describe("findPath", () => {
    const board = { gridSize: GRID_SIZE, letters: [..."abxxxxxxxxxcxxab"] };

    test("backtracks from a prefix that cannot be extended", () => {
        expect(findPath(board, "abc")).toEqual([14, 15, 11]);
    });

    test("rejects letters that are not adjacent", () => {
        expect(findPath(board, "aa")).toBeNull();
    });

    test("finds every text that taps can select", () => {
        const property = fc.property(fc.array(fc.nat(GRID_SIZE ** 2 - 1)), (cellIndexes) => {
            const path = cellIndexes.reduce<number[]>((cells, cellIndex) => applyTap(cells, cellIndex, GRID_SIZE), []);
            const text = spellPath(board, path);
            expect(spellPath(board, findPath(board, text)!)).toBe(text);
        });
        fc.assert(property, { seed: 1 });
    });
});

describe("applyDrag", () => {
    test("selects the cells that one fast movement crosses", () => {
        expect(dragFromFirstCell([3.5, 0.5])).toEqual([0, 1, 2, 3]);
    });

    test("ignores a cell whose corner a diagonal cuts", () => {
        expect(dragFromFirstCell([1.2, 0.85], [1.5, 1.5])).toEqual([0, 5]);
    });

    test("removes cells on the way back", () => {
        expect(dragFromFirstCell([3.5, 0.5], [1.5, 0.5])).toEqual([0, 1]);
    });

    test("ignores a distant cell that is reached from outside the board", () => {
        expect(dragFromFirstCell([0.5, -1], [3.5, -1], [3.5, 0.5])).toEqual([0]);
    });

    test("always yields distinct, adjacent cells", () => {
        const coordinate = fc.integer({ min: -10, max: 50 }).map((tenths) => tenths / 10);
        const property = fc.property(fc.array(fc.tuple(coordinate, coordinate)), (coordinates) => {
            const path = dragFromFirstCell(...coordinates);

            expect(new Set(path).size).toBe(path.length);
            expect(path.slice(1).every((cell, index) => areCellsAdjacent(path[index], cell, GRID_SIZE))).toBe(true);
        });
        fc.assert(property, { seed: 1 });
    });
});

test.each([
    { name: "starts a path", path: [], cellIndex: 5, expected: [5] },
    { name: "appends a diagonal neighbor", path: [0], cellIndex: 5, expected: [0, 5] },
    { name: "removes a selected cell and its successors", path: [0, 1, 2], cellIndex: 1, expected: [0] },
    { name: "does not wrap around the end of a row", path: [2, 3], cellIndex: 4, expected: [4] },
])("applyTap $name", ({ path, cellIndex, expected }) => {
    expect(applyTap(path, cellIndex, GRID_SIZE)).toEqual(expected);
});
