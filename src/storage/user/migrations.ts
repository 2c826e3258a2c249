import type { Database } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";
import { INITIAL_SCHEMA } from "@/storage/user/initial-schema";

/** The script at index n upgrades `user_version` n to n + 1. Released scripts never change. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Applies the pending `migrations` in one transaction. Rejects a database written by a newer release. */
export function migrateUserDatabase(database: Database, migrations: string[] = MIGRATIONS): Promise<void> {
    return runInTransaction(database, async () => {
        const row = await database.getFirstAsync<{ user_version: number }>("PRAGMA user_version", []);
        const version = row?.user_version ?? 0;
        if (version > migrations.length) {
            throw new Error(`user_version ${version} exceeds the supported version ${migrations.length}`);
        }
        if (version === migrations.length) {
            return;
        }
        for (const migration of migrations.slice(version)) {
            await database.execAsync(migration);
        }
        await database.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
}
