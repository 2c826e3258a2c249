import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabases } from "@/context/runtime-context";
import type { Puzzle, PuzzleKey } from "@/models/word-grid";
import { loadPuzzle } from "@/storage/dictionary/word-grid-storage";

/** Loads a board of the word grid with every word on it. */
export function usePuzzle({ gridSize, seed }: PuzzleKey): UseQueryResult<Puzzle> {
    const { dictionary } = useDatabases();
    return useQuery({
        queryKey: ["puzzle", gridSize, seed],
        queryFn: () => loadPuzzle(dictionary, { gridSize, seed }),
    });
}
