import * as fc from "fast-check";

import { createSeededRandom } from "@/utils/random";

import { generateBoard } from "./board-generation";
import { spellPath } from "./selection";
import { solveBoard } from "./solver";

const BOARD = { gridSize: 3, letters: [..."cat", ..."xrs", ..."xxe"] };

function createMatcher(words: string[]) {
    return jest.fn(async (prefixes: string[]) =>
        prefixes
            .filter((prefix) => words.some((word) => word.startsWith(prefix)))
            .map((prefix) => ({ prefix, isWord: words.includes(prefix) })),
    );
}

test("finds words along rows, columns and diagonals", async () => {
    const paths = await solveBoard(BOARD, createMatcher(["cat", "cats", "care"]));

    expect(Object.fromEntries(paths)).toEqual({ cat: [0, 1, 2], cats: [0, 1, 2, 5], care: [0, 1, 4, 8] });
});

test.each([
    ["tart", "reuses a cell"],
    ["sea", "skips a cell"],
])("does not find %s, which %s", async (word) => {
    expect((await solveBoard(BOARD, createMatcher([word]))).size).toBe(0);
});

test("matches all prefixes of one length in one call", async () => {
    const matchPrefixes = createMatcher(["cat", "care"]);
    await solveBoard(BOARD, matchPrefixes);

    expect(matchPrefixes.mock.calls.map(([prefixes]) => prefixes[0].length)).toEqual([2, 3, 4, 5]);
});

test("finds the seed word of any generated board", async () => {
    const property = fc.asyncProperty(fc.integer({ min: 4, max: 8 }), fc.integer(), async (gridSize, seed) => {
        const board = generateBoard(gridSize, ["kitchen"], createSeededRandom(seed));
        const paths = await solveBoard(board, createMatcher(["kitchen"]));

        expect(spellPath(board, paths.get("kitchen") ?? [])).toBe("kitchen");
    });
    await fc.assert(property, { seed: 1, numRuns: 50 });
});
