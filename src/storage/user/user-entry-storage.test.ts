import { deleteUserEntry, saveUserEntry } from "@/storage/user/user-entry-storage";
import { lookupWord } from "@/storage/words/lookup-storage";
import { getWordDetail } from "@/storage/words/word-detail-storage";
import { listWordPage } from "@/storage/words/word-list-storage";
import { matchWords } from "@/storage/words/word-match-storage";
import { getWordSummaries } from "@/storage/words/word-summary-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

const HOUSE = {
    lang: "en",
    headword: "house",
    pos: "noun",
    meanings: ["barak"],
    synonyms: [],
    antonyms: [],
    examples: [],
    updatedAt: "2026-01-01T00:00:00.000Z",
};
const NEW_WORD = { ...HOUSE, lang: "sk", headword: "žblnkot vĺn", meanings: ["lapping"] };

let databases;
beforeEach(async () => {
    databases = await openTestDatabases();
});

test("an override replaces only the entry with its part of speech", async () => {
    await saveUserEntry(databases.user, HOUSE);
    expect((await getWordDetail(databases, HOUSE)).entries).toMatchObject([
        { pos: "noun", source: "override", senses: [{ translations: [{ text: "barak" }] }] },
        { pos: "verb", source: "bundled" },
    ]);
});

test("an override shows when an inflected form is looked up", async () => {
    await saveUserEntry(databases.user, HOUSE);
    expect((await lookupWord(databases, "houses", 1)).results[0].meanings[0]).toBe("barak");
});

test("deleting an override restores the bundled entry", async () => {
    await saveUserEntry(databases.user, HOUSE);
    await deleteUserEntry(databases.user, HOUSE);
    expect((await getWordSummaries(databases, [HOUSE]))[0].meanings[0]).toBe("dom");
});

test("a user word appears in lookup, the word list and running text", async () => {
    await saveUserEntry(databases.user, NEW_WORD);
    const expected = { headword: NEW_WORD.headword, meanings: NEW_WORD.meanings };
    expect((await lookupWord(databases, "zblnkot v", 8)).results[0]).toMatchObject(expected);
    expect(
        await listWordPage(databases, { lang: "sk", anchor: "zblnkot v", direction: "from", limit: 1 }),
    ).toMatchObject([expected]);
    expect((await matchWords(databases, [["Žblnkot", "vĺn"]])).phrasesByClause).toMatchObject([[{ result: expected }]]);
});

test("summaries keep the order of their keys, and an unknown word has no meanings", async () => {
    expect(await getWordSummaries(databases, [NEW_WORD, HOUSE])).toMatchObject([
        { headword: NEW_WORD.headword, meanings: [] },
        { headword: "house" },
    ]);
});
