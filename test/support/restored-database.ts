import type { BackupData } from "@/models/backup-rows";
import { restoreBackupData } from "@/storage/backup/restore-storage";

import { openTestDatabases } from "./test-databases";

/** Creates a user database and restores `backups` into it, in order. */
export async function createRestoredDatabase(...backups: BackupData[]) {
    const { user } = await openTestDatabases();
    for (const backup of backups) {
        await restoreBackupData(user, backup);
    }
    return user;
}
