import { getWordOfDay, recordWordOfDay } from "@/storage/user/word-of-day-storage";
import { getWordDetail } from "@/storage/words/word-detail-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

test("selects an important word", async () => {
    const databases = await openTestDatabases();

    const word = await getWordOfDay(databases, "2027-01-09");

    expect(await getWordDetail(databases, word)).toMatchObject({ isImportant: true });
});

test("keeps the word that was recorded for a date", async () => {
    const databases = await openTestDatabases();
    const recordedWord = { lang: "en", headword: "marigold" } as const;

    await recordWordOfDay(databases.user, "2027-01-09", recordedWord);

    expect(await getWordOfDay(databases, "2027-01-09")).toEqual(recordedWord);
});
