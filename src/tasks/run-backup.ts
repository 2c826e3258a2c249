import type { Runtime } from "@/context/runtime";
import { type BackupStatus, isBackupDue } from "@/domain/backup/backup-schedule";
import { hasUserActivity, serializeBackup } from "@/domain/backup/backup-serialization";
import { readBackupData } from "@/storage/backup/export-storage";
import { ensureSeriesId } from "@/storage/backup/series-storage";
import { saveToCloud, saveToDirectory } from "@/tasks/backup-destinations";
import { createSerialQueue } from "@/utils/serial-queue";

// A resume, the background task and a button can all start a run.
const enqueueRun = createSerialQueue();

async function saveBackup(runtime: Runtime, createdAt: Date, shouldOverwrite: boolean): Promise<BackupStatus> {
    const { services, databases, settingsStore } = runtime;
    const settings = settingsStore.getSettings();
    const seriesId = await ensureSeriesId(services.keyValueStore, services.random.createUuid);
    const data = await readBackupData(databases.user);
    if (!hasUserActivity(data)) {
        return "noData";
    }
    const file = { ...serializeBackup(data, { createdAt, settings, seriesId }), seriesId };
    return settings.backup.provider === "directory"
        ? saveToDirectory(services, file, settings.backup.directoryUri)
        : saveToCloud(services, file, shouldOverwrite);
}

async function saveBackupAndStatus(runtime: Runtime, shouldOverwrite: boolean): Promise<BackupStatus> {
    const { services, settingsStore } = runtime;
    const { provider, directoryUri } = settingsStore.getSettings().backup;
    const createdAt = services.clock.getNow();
    const status = await saveBackup(runtime, createdAt, shouldOverwrite).catch((error: unknown): BackupStatus => {
        console.info(`Backup to provider "${provider}" failed:`, String(error));
        return "failed";
    });
    // The result says nothing about a destination that the user selected during the run.
    const { backup } = settingsStore.getSettings();
    if (backup.provider === provider && backup.directoryUri === directoryUri) {
        const lastAt = status === "succeeded" ? createdAt.toISOString() : backup.lastAt;
        await settingsStore.updateSettings({ backup: { ...backup, lastAt, lastStatus: status } });
    }
    return status;
}

/** Backs up to the selected provider now. Rejects only when the resulting status cannot be stored. */
export function runBackup(runtime: Runtime, { shouldOverwrite = false } = {}): Promise<BackupStatus> {
    return enqueueRun(runtime, () => saveBackupAndStatus(runtime, shouldOverwrite));
}

/** Backs up if the schedule's interval has elapsed or the latest attempt did not succeed. */
export function runScheduledBackup(runtime: Runtime): Promise<void> {
    return enqueueRun(runtime, async () => {
        if (isBackupDue(runtime.settingsStore.getSettings().backup, runtime.services.clock.getNow())) {
            await saveBackupAndStatus(runtime, false);
        }
    });
}
