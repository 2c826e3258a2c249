import { BACKUP_SECTIONS } from "@/models/backup-rows";
import { MAX_HISTORY_ROW_COUNT } from "@/storage/user/history-storage";
import { saveUserEntry } from "@/storage/user/user-entry-storage";

import { createSampleBackup } from "../../../dev/fakes/sample-backup";
import { failEachCall } from "../../../test/support/failure-injection";
import { createRestoredDatabase } from "../../../test/support/restored-database";
import { readBackupData } from "./export-storage";
import { restoreBackupData } from "./restore-storage";
import { TABLE_MAPPINGS } from "./table-mappings";

const LATER_TIME = "2026-04-01T00:00:00.000Z";

test("the backup covers every column of every table, apart from row ids", async () => {
    const user = await createRestoredDatabase();
    const storedColumns = await user.getAllAsync<{ name: string }>(
        `SELECT tables.name || '.' || columns.name AS name
         FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
         WHERE tables.type = 'table' AND NOT (columns.name = 'id' AND columns.type = 'INTEGER')`,
        [],
    );
    const mappedColumns = Object.values(TABLE_MAPPINGS).flatMap(({ table, columns, derivedColumns = {} }) =>
        [...Object.values(columns), ...Object.keys(derivedColumns)].map((column) => `${table}.${column}`),
    );

    expect(mappedColumns.sort()).toEqual(storedColumns.map(({ name }) => name).sort());
});

test("stores an entry with the same search and sort keys as the editor", async () => {
    const backup = createSampleBackup(1);
    const editedDatabase = await createRestoredDatabase();
    await saveUserEntry(editedDatabase, backup.userEntries[0]);
    const expectedRows = await editedDatabase.getAllAsync("SELECT * FROM user_entries", []);

    const user = await createRestoredDatabase(backup);

    expect(await user.getAllAsync("SELECT * FROM user_entries", [])).toEqual(expectedRows);
});

test("counts added and updated rows apart, and unchanged rows not at all", async () => {
    const user = await createRestoredDatabase(createSampleBackup(2));
    const backup = createSampleBackup(600);
    backup.userEntries[0].updatedAt = LATER_TIME;

    expect(await restoreBackupData(user, backup)).toContainEqual({
        section: "userEntries",
        addedCount: 598,
        updatedCount: 1,
    });
});

test("keeps the best stars and lesson scores of both sides", async () => {
    const backup = createSampleBackup(2);
    backup.quizProgress[0].bestStars = 1;
    backup.quizProgress[1].bestStars = 3;
    Object.assign(backup.lessonProgress[0], { bestScore: 20, completedAt: LATER_TIME });
    backup.lessonProgress[1].bestScore = 100;

    const data = await readBackupData(await createRestoredDatabase(createSampleBackup(2), backup));

    expect(data.quizProgress.map(({ bestStars }) => bestStars)).toEqual([2, 3]);
    expect(data.lessonProgress.map(({ bestScore }) => bestScore)).toEqual([80, 100]);
});

test("a newer favorite without a sentence keeps the stored sentence", async () => {
    const backup = createSampleBackup(1);
    Object.assign(backup.favorites[0], { sentence: null, addedAt: LATER_TIME });

    const { favorites } = await readBackupData(await createRestoredDatabase(createSampleBackup(1), backup));

    expect(favorites).toMatchObject([{ sentence: "Poznáš ho?", addedAt: LATER_TIME }]);
});

describe("a history above the cap", () => {
    const { history } = createSampleBackup(MAX_HISTORY_ROW_COUNT + 10);

    test("loses its oldest rows, which are not reported as added", async () => {
        const user = await createRestoredDatabase(createSampleBackup(1));

        const changes = await restoreBackupData(user, { ...createSampleBackup(0), history });

        expect(changes).toEqual([{ section: "history", addedCount: MAX_HISTORY_ROW_COUNT - 1, updatedCount: 0 }]);
        expect((await readBackupData(user)).history).toEqual(history.slice(0, MAX_HISTORY_ROW_COUNT));
    });

    test("is not changed by a second restore when its timestamps tie", async () => {
        const backup = { ...createSampleBackup(0), history: history.map((row) => ({ ...row, viewedAt: LATER_TIME })) };

        expect(await restoreBackupData(await createRestoredDatabase(backup), backup)).toEqual([]);
    });
});

test("a failure at any statement leaves the earlier data unchanged", async () => {
    const user = await createRestoredDatabase(createSampleBackup(2));
    const expectedData = await readBackupData(user);
    const backup = createSampleBackup(4);
    backup.userEntries[0].updatedAt = LATER_TIME;

    const failureCount = await failEachCall(
        user,
        (failingDatabase) => restoreBackupData(failingDatabase, backup),
        async () => expect(await readBackupData(user)).toEqual(expectedData),
    );

    expect(failureCount).toBeGreaterThan(BACKUP_SECTIONS.length);
});
