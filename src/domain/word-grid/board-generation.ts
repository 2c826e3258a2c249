import { createAdjacencyList } from "@/domain/word-grid/geometry";
import type { Board, CellPath } from "@/models/word-grid";
import { getRandomIndex, type Random, shuffleItems } from "@/utils/random";

/** Common letters, repeated roughly in proportion to their frequency in English. */
const FILLER_LETTERS = "eeeeaaaiioottssrrnnld";

/** Builds a board by laying random `seedWords` along random paths, then filling the cells that remain empty. */
export function generateBoard(gridSize: number, seedWords: string[], random: Random): Board {
    const adjacencyList = createAdjacencyList(gridSize);
    const cellIndexes = [...adjacencyList.keys()];
    const lettersByCell = new Map<number, string>();

    function findEmptyPath(length: number, path: CellPath): CellPath | null {
        if (path.length === length) {
            return path;
        }
        const candidates = path.length === 0 ? cellIndexes : adjacencyList[path[path.length - 1]];
        const emptyCells = candidates.filter((index) => !lettersByCell.has(index) && !path.includes(index));
        for (const cellIndex of shuffleItems(emptyCells, random)) {
            const completePath = findEmptyPath(length, [...path, cellIndex]);
            if (completePath !== null) {
                return completePath;
            }
        }
        return null;
    }

    for (const word of shuffleItems(seedWords, random).slice(0, cellIndexes.length)) {
        findEmptyPath(word.length, [])?.forEach((cellIndex, index) => lettersByCell.set(cellIndex, word[index]));
    }
    const letters = cellIndexes.map(
        (index) => lettersByCell.get(index) ?? FILLER_LETTERS[getRandomIndex(FILLER_LETTERS.length, random)],
    );
    return { gridSize, letters };
}
