import { deleteUserEntry, saveUserEntry } from "@/storage/user/user-entry-storage";
import { lookupWord } from "@/storage/words/lookup-storage";
import { getWordDetail } from "@/storage/words/word-detail-storage";
import { listWordPage } from "@/storage/words/word-list-storage";
import { matchWords } from "@/storage/words/word-match-storage";
import { getWordSummaries } from "@/storage/words/word-summary-storage";

import { createTestEntry } from "../../../test/support/save-test-entry";
import { openTestDatabases } from "../../../test/support/test-databases";

const HOUSE = createTestEntry({ lang: "en", headword: "house", meanings: ["barak"] });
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

describe("a user word", () => {
    const expected = { headword: NEW_WORD.headword, meanings: NEW_WORD.meanings };

    beforeEach(() => saveUserEntry(databases.user, NEW_WORD));

    test("is a lookup result", async () => {
        expect((await lookupWord(databases, "zblnkot v", 8)).results[0]).toMatchObject(expected);
    });

    test("is in the word list", async () => {
        const page = await listWordPage(databases, { lang: "sk", anchor: "zblnkot v", direction: "from", limit: 1 });

        expect(page).toMatchObject([expected]);
    });

    test("matches in running text", async () => {
        const { phrasesByClause } = await matchWords(databases, [["Žblnkot", "vĺn"]]);

        expect(phrasesByClause).toMatchObject([[{ result: expected }]]);
    });
});
