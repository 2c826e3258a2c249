import { IMPORTANT_LEVELS } from "@/models/level";
import { getWordSummaries } from "@/storage/words/word-summary-storage";

import { openTestDatabases } from "../../../test/support/test-databases";
import { listCircleLevels } from "./circle-level-storage";

async function loadLevels() {
    return listCircleLevels((await openTestDatabases()).dictionary);
}

test("has 20 levels of each difficulty in ascending order", async () => {
    const expectedDifficulties = IMPORTANT_LEVELS.flatMap((difficulty) => Array(20).fill(difficulty));

    expect((await loadLevels()).map((level) => level.difficulty)).toEqual(expectedDifficulties);
});

test("asks for each word once", async () => {
    const words = (await loadLevels()).map((level) => level.word);

    expect([...new Set(words)]).toEqual(words);
});

test("never shows the missing word in the sentence or the hint", async () => {
    const revealingLevels = (await loadLevels()).filter(({ word, textBefore, textAfter, translation }) =>
        `${textBefore} ${textAfter} ${translation}`.toLowerCase().includes(word),
    );

    expect(revealingLevels).toEqual([]);
});

test("asks only for words that have an entry", async () => {
    const wordKeys = (await loadLevels()).map((level) => ({ lang: "en", headword: level.word }) as const);
    const summaries = await getWordSummaries(await openTestDatabases(), wordKeys);

    expect(summaries.filter((summary) => summary.meanings.length === 0)).toEqual([]);
});
