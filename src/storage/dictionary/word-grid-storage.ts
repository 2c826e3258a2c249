import { generateBoard } from "@/domain/word-grid/board-generation";
import { type PrefixMatcher, solveBoard } from "@/domain/word-grid/solver";
import type { FormKind } from "@/models/lookup";
import type { GridWord, Puzzle, PuzzleKey } from "@/models/word-grid";
import type { Database } from "@/storage/database";
import { createSeededRandom } from "@/utils/random";

type GridWordRow = Omit<GridWord, "form"> & { formKind: FormKind | null };

async function listSeedWords(dictionary: Database): Promise<string[]> {
    const rows = await dictionary.getAllAsync<{ text: string }>("SELECT text FROM grid_seed_words ORDER BY text", []);
    return rows.map((row) => row.text);
}

function createPrefixMatcher(dictionary: Database): PrefixMatcher {
    return async (prefixes) => {
        // "{" follows "z" in ASCII, so it bounds the spellings that start with a prefix.
        const rows = await dictionary.getAllAsync<{ prefix: string; isWord: number }>(
            `SELECT value AS prefix, EXISTS (SELECT 1 FROM grid_words WHERE text = value) AS isWord
             FROM json_each(?)
             WHERE EXISTS (SELECT 1 FROM grid_words WHERE text >= value AND text < value || '{')`,
            [JSON.stringify(prefixes)],
        );
        return rows.map(({ prefix, isWord }) => ({ prefix, isWord: isWord === 1 }));
    };
}

async function findGridWords(dictionary: Database, texts: string[]): Promise<GridWord[]> {
    const rows = await dictionary.getAllAsync<GridWordRow>(
        `SELECT text, headword, form_kind AS formKind, frequency_rank AS frequencyRank
         FROM json_each(?) CROSS JOIN grid_words ON text = value CROSS JOIN words ON words.id = word_id`,
        [JSON.stringify(texts)],
    );
    return rows.map(({ formKind, ...word }) => ({
        ...word,
        form: formKind === null ? null : { text: word.text, kind: formKind, isNegated: false },
    }));
}

/** Generates the board of a size and seed, and finds every word on it. */
export async function loadPuzzle(dictionary: Database, { gridSize, seed }: PuzzleKey): Promise<Puzzle> {
    const board = generateBoard(gridSize, await listSeedWords(dictionary), createSeededRandom(seed));
    const pathsByText = await solveBoard(board, createPrefixMatcher(dictionary));
    const words = await findGridWords(dictionary, [...pathsByText.keys()]);
    return { board, words: words.map((word) => ({ ...word, path: pathsByText.get(word.text) ?? [] })) };
}
