import { USER_TABLES } from "@/models/user-table";
import { endSeries } from "@/storage/backup/series-storage";
import type { Database } from "@/storage/database";
import type { KeyValueStore } from "@/storage/settings/settings-storage";
import { runInTransaction } from "@/storage/transaction";

/** Empties every user table. Nothing is deleted unless the existing backups were protected first. */
export async function deleteAllUserData(user: Database, store: KeyValueStore): Promise<void> {
    await endSeries(store);
    await runInTransaction(user, async () => {
        for (const table of USER_TABLES) {
            await user.runAsync(`DELETE FROM ${table}`, []);
        }
    });
}
