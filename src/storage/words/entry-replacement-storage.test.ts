import { readBackupData } from "@/storage/backup/export-storage";
import { addFavorites, getFavorite } from "@/storage/user/favorite-storage";
import { listUserEntries, saveUserEntry } from "@/storage/user/user-entry-storage";
import { replaceUserEntry } from "@/storage/words/entry-replacement-storage";

import { failEachCall } from "../../../test/support/failure-injection";
import { createTestEntry } from "../../../test/support/save-test-entry";
import { openTestDatabases } from "../../../test/support/test-databases";

const MISSPELLED_ENTRY = createTestEntry({ lang: "sk", headword: "žblnkod vĺn", meanings: ["lapping of waves"] });
const RENAMED_ENTRY = { ...MISSPELLED_ENTRY, headword: "žblnkot vĺn" };

async function openWithStarredEntry(entry) {
    const databases = await openTestDatabases();
    await saveUserEntry(databases.user, entry);
    await addFavorites(databases.user, [{ ...entry, sentence: null }], new Date(2026, 2, 1));
    return databases;
}

test("renaming an entry deletes the replaced key", async () => {
    const databases = await openWithStarredEntry(MISSPELLED_ENTRY);

    await replaceUserEntry(databases, MISSPELLED_ENTRY, RENAMED_ENTRY);

    expect(await listUserEntries(databases.user)).toEqual([RENAMED_ENTRY]);
});

test("a bundled word keeps its star when its override is renamed", async () => {
    const override = { ...MISSPELLED_ENTRY, headword: "dom" };
    const databases = await openWithStarredEntry(override);

    await replaceUserEntry(databases, override, RENAMED_ENTRY);

    expect(await getFavorite(databases.user, override)).toMatchObject({ headword: "dom" });
});

test("a rejected entry leaves the replaced entry in place", async () => {
    const databases = await openWithStarredEntry(MISSPELLED_ENTRY);

    const replacement = replaceUserEntry(databases, MISSPELLED_ENTRY, { ...RENAMED_ENTRY, meanings: [] });

    await expect(replacement).rejects.toThrow("meaningMissing");
    expect(await listUserEntries(databases.user)).toEqual([MISSPELLED_ENTRY]);
});

test("a failure of any statement leaves the entry and its star unchanged", async () => {
    const databases = await openWithStarredEntry(MISSPELLED_ENTRY);
    const initialData = await readBackupData(databases.user);

    const failureCount = await failEachCall(
        databases.user,
        (user) => replaceUserEntry({ ...databases, user }, MISSPELLED_ENTRY, RENAMED_ENTRY),
        async () => expect(await readBackupData(databases.user)).toEqual(initialData),
    );

    expect(failureCount).toBeGreaterThan(0);
});
