import { GRID_SIZES } from "@/models/word-grid";
import type { Database } from "@/storage/database";

import { listQueryPlanSteps } from "../../../test/support/query-plan";
import { SAMPLE_BOARD } from "../../../test/support/sample-board";
import { openTestDatabases } from "../../../test/support/test-databases";
import { loadPuzzle } from "./word-grid-storage";

const SAMPLE_KEY = { gridSize: 5, seed: SAMPLE_BOARD.seed };

let dictionary: Database;

beforeEach(async () => {
    ({ dictionary } = await openTestDatabases());
});

async function isAccepted(text: string) {
    return (await dictionary.getFirstAsync("SELECT 1 FROM grid_words WHERE text = ?", [text])) !== null;
}

test("a seed always gives the same board", async () => {
    const { board } = await loadPuzzle(dictionary, SAMPLE_KEY);

    expect(board.letters.join("")).toBe(SAMPLE_BOARD.rows.join(""));
});

test("an inflected form leads to its headword", async () => {
    const { words } = await loadPuzzle(dictionary, SAMPLE_KEY);

    expect(words.find((word) => word.text === "trees")).toMatchObject({ headword: "tree", form: { kind: "plural" } });
});

test.each(GRID_SIZES)("boards of size %i hold at least two common words for each row", async (gridSize) => {
    for (let seed = 0; seed < 8; seed++) {
        const { words } = await loadPuzzle(dictionary, { gridSize, seed });

        expect(words.filter((word) => word.frequencyRank <= 3000).length).toBeGreaterThanOrEqual(2 * gridSize);
    }
});

test("no query scans a table other than the seed words", async () => {
    const steps = await listQueryPlanSteps(dictionary, () => loadPuzzle(dictionary, SAMPLE_KEY));

    const scannedTables = steps.flatMap((step) => step.match(/^SCAN (\w+)/)?.[1] ?? []);
    expect(new Set(scannedTables)).toEqual(new Set(["grid_seed_words", "json_each"]));
});

test("every seed word is accepted", async () => {
    expect(
        await dictionary.getAllAsync("SELECT text FROM grid_seed_words EXCEPT SELECT text FROM grid_words", []),
    ).toEqual([]);
});

test.each(["cats", "went", "eaten", "running", "bigger", "mice", "was", "cow", "ball"])("accepts %s", async (text) => {
    expect(await isAccepted(text)).toBe(true);
});

test.each(["at", "shit", "fucks", "london", "dna", "etc", "mph", "dont", "goed"])("rejects %s", async (text) => {
    expect(await isAccepted(text)).toBe(false);
});
