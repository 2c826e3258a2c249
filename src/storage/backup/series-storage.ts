import type { BackupFile } from "@/models/backup-file";
import type { KeyValueStore } from "@/storage/settings/settings-storage";

// A series is the automatic backups that one installation makes until its data is deleted. A backup replaces only
// backups of its own series, so a new or emptied phone cannot displace the files that hold the earlier data.
const SERIES_ID_KEY = "backupSeriesId";
const RESTORED_BACKUP_KEY = "restoredBackupCreatedAt";
const SERIES_ID_LENGTH = 8;

/** Returns the ID of the current series, and starts a series if there is none. */
export async function ensureSeriesId(store: KeyValueStore, createUuid: () => string): Promise<string> {
    const storedId = await store.getItem(SERIES_ID_KEY);
    if (storedId) {
        return storedId;
    }
    const seriesId = createUuid().slice(-SERIES_ID_LENGTH);
    await store.setItem(SERIES_ID_KEY, seriesId);
    return seriesId;
}

/** Protects every existing backup from being replaced by later ones. */
export async function endSeries(store: KeyValueStore): Promise<void> {
    await store.setItem(SERIES_ID_KEY, "");
    await store.setItem(RESTORED_BACKUP_KEY, "");
}

/** Records that this device holds the data of `backup`. */
export function recordRestoredBackup(store: KeyValueStore, backup: BackupFile): Promise<void> {
    return store.setItem(RESTORED_BACKUP_KEY, backup.createdAt);
}

/** Returns whether `backup` is the one that was last restored during the current series. */
export async function isRestoredBackup(store: KeyValueStore, backup: BackupFile): Promise<boolean> {
    return (await store.getItem(RESTORED_BACKUP_KEY)) === backup.createdAt;
}
