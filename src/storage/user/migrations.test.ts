import { readBackupData } from "@/storage/backup/export-storage";
import type { Database } from "@/storage/database";

import { createSampleBackup } from "../../../dev/fakes/sample-backup";
import { openMemoryDatabase } from "../../../scripts/support/node-database";
import { failEachCall } from "../../../test/support/failure-injection";
import { createRestoredDatabase } from "../../../test/support/restored-database";
import { INITIAL_SCHEMA } from "./initial-schema";
import { migrateUserDatabase } from "./migrations";

const STATEMENTS = ["ALTER TABLE favorites DROP COLUMN sentence", "DELETE FROM history", "DROP TABLE user_entries"];

function insertFailingStatement(statements: string[], index: number) {
    return [...statements.slice(0, index), "DELETE FROM missing_table", ...statements.slice(index)].join(";");
}

async function readState(user: Database) {
    return [await user.getFirstAsync("PRAGMA user_version", []), await readBackupData(user)];
}

test("applies only the pending migrations", async () => {
    const user = await createRestoredDatabase(createSampleBackup(2));
    const data = await readBackupData(user);

    await migrateUserDatabase(user, [INITIAL_SCHEMA, "DELETE FROM history"]);

    expect(await readState(user)).toEqual([{ user_version: 2 }, { ...data, history: [] }]);
});

test.each([0, 1, 2, 3])(
    "a failure at statement %i of a script leaves the data and version unchanged",
    async (index) => {
        const user = await createRestoredDatabase(createSampleBackup(2));
        const expectedState = await readState(user);
        const migrations = [INITIAL_SCHEMA, insertFailingStatement(STATEMENTS, index)];

        await expect(migrateUserDatabase(user, migrations)).rejects.toThrow("missing_table");

        expect(await readState(user)).toEqual(expectedState);
    },
);

test("a failure between scripts or at the commit leaves the data and version unchanged", async () => {
    const user = await createRestoredDatabase(createSampleBackup(2));
    const expectedState = await readState(user);

    const failureCount = await failEachCall(
        user,
        (failingDatabase) => migrateUserDatabase(failingDatabase, [INITIAL_SCHEMA, ...STATEMENTS]),
        async () => expect(await readState(user)).toEqual(expectedState),
    );

    expect(failureCount).toBeGreaterThan(STATEMENTS.length);
});

test("a first start that fails at any statement of the schema recovers at the next", async () => {
    const user = openMemoryDatabase();
    const statements = INITIAL_SCHEMA.split(";");
    for (const index of statements.keys()) {
        await expect(migrateUserDatabase(user, [insertFailingStatement(statements, index)])).rejects.toThrow(
            "missing_table",
        );
    }

    await migrateUserDatabase(user);

    expect(await readState(user)).toEqual(await readState(await createRestoredDatabase()));
});

test("rejects a database of a later release without changing it", async () => {
    const user = await createRestoredDatabase(createSampleBackup(2));
    await user.execAsync("PRAGMA user_version = 99");
    const expectedState = await readState(user);

    await expect(migrateUserDatabase(user)).rejects.toThrow("user_version 99");

    expect(await readState(user)).toEqual(expectedState);
});
