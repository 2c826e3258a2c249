import type { Databases } from "@/storage/database";
import { listDueWords } from "@/storage/study/deck-storage";
import { listCustomEntries } from "@/storage/words/custom-entry-storage";

import { openRenumberedDictionary } from "../../../test/support/renumbered-dictionary";
import { saveTestEntry } from "../../../test/support/save-test-entry";
import { openTestDatabases } from "../../../test/support/test-databases";
import { saveCardRating } from "./card-schedule-storage";
import { addFavorites, listFavorites } from "./favorite-storage";
import { listHistory, recordWordView } from "./history-storage";

const NOW = new Date(2026, 2, 18);
const FIRST_PAGE = { filter: "", offset: 0, limit: 10 };
const MOVED_WORD = { lang: "en", headword: "house" } as const;
const OVERRIDDEN_WORD = { lang: "en", headword: "book" } as const;
const REMOVED_WORD = { lang: "en", headword: "table" } as const;

let databases: Databases;

beforeAll(async () => {
    const { user } = await openTestDatabases();
    for (const word of [REMOVED_WORD, MOVED_WORD]) {
        await addFavorites(user, [{ ...word, sentence: null }], NOW);
        await recordWordView(user, word, NOW);
    }
    await saveCardRating(user, { word: MOVED_WORD, isKnown: true, finishedSession: null }, NOW);
    await saveTestEntry(user, { ...OVERRIDDEN_WORD, meanings: ["knižka"] });
    databases = { user, dictionary: openRenumberedDictionary(REMOVED_WORD, [MOVED_WORD, OVERRIDDEN_WORD]) };
});

describe.each([
    ["favorites", listFavorites],
    ["history", listHistory],
])("%s after a dictionary update", (_name, listItems) => {
    test("a word with another row id keeps its meaning", async () => {
        const [item] = await listItems(databases, FIRST_PAGE);

        expect(item).toMatchObject({ ...MOVED_WORD, meanings: expect.arrayContaining(["dom"]) });
    });

    test("a word that the dictionary lacks stays listed", async () => {
        const [, item] = await listItems(databases, FIRST_PAGE);

        expect(item).toMatchObject({ ...REMOVED_WORD, meanings: [] });
    });
});

test("an override still replaces its bundled entry", async () => {
    expect(await listCustomEntries(databases)).toMatchObject([{ ...OVERRIDDEN_WORD, source: "override" }]);
});

test("a card stays scheduled for its word", async () => {
    expect(await listDueWords(databases, new Date(2027, 0))).toMatchObject([MOVED_WORD]);
});
