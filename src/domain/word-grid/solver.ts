import { createAdjacencyList } from "@/domain/word-grid/geometry";
import type { Board, CellPath } from "@/models/word-grid";

/** Returns those of `prefixes` that start a word, and whether each is a whole word too. */
export type PrefixMatcher = (prefixes: string[]) => Promise<{ prefix: string; isWord: boolean }[]>;

type SearchNode = { text: string; path: CellPath };

/** Finds every word on `board` with one of its paths. Searches breadth-first, with one `matchPrefixes` call a length. */
export async function solveBoard(
    { gridSize, letters }: Board,
    matchPrefixes: PrefixMatcher,
): Promise<Map<string, CellPath>> {
    const adjacencyList = createAdjacencyList(gridSize);
    const pathsByWord = new Map<string, CellPath>();
    let frontier: SearchNode[] = letters.map((text, cellIndex) => ({ text, path: [cellIndex] }));

    while (frontier.length > 0) {
        // Most candidates start no word, so a path is copied only after the match.
        const candidates = frontier.flatMap(({ text, path }) =>
            adjacencyList[path[path.length - 1]]
                .filter((cellIndex) => !path.includes(cellIndex))
                .map((cellIndex) => ({ text: text + letters[cellIndex], parentPath: path, cellIndex })),
        );
        const matches = await matchPrefixes([...new Set(candidates.map(({ text }) => text))]);
        const isWordByPrefix = new Map(matches.map(({ prefix, isWord }) => [prefix, isWord]));

        frontier = candidates
            .filter(({ text }) => isWordByPrefix.has(text))
            .map(({ text, parentPath, cellIndex }) => ({ text, path: [...parentPath, cellIndex] }));
        frontier
            .filter(({ text }) => isWordByPrefix.get(text))
            .forEach(({ text, path }) => pathsByWord.set(text, path));
    }
    return pathsByWord;
}
