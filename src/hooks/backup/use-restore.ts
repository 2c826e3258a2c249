import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { invalidateTables } from "@/context/query-client";
import type { Runtime } from "@/context/runtime";
import { useRuntime } from "@/context/runtime-context";
import type { BackupFile, SectionChange } from "@/models/backup-file";
import { USER_TABLES } from "@/models/user-table";
import { restoreBackupData } from "@/storage/backup/restore-storage";
import { recordRestoredBackup } from "@/storage/backup/series-storage";
import { runScheduledBackup } from "@/tasks/run-backup";

type SettingsStatus = "skipped" | "restored" | "failed";
export type RestoreOptions = { shouldRestoreSettings: boolean };
export type RestoreResult = { changes: SectionChange[]; settingsStatus: SettingsStatus };

async function restoreSettings({ settingsStore }: Runtime, { settings }: BackupFile): Promise<SettingsStatus> {
    if (settings === undefined) {
        return "skipped";
    }
    const backup = { ...settingsStore.getSettings().backup, ...settings.backup };
    try {
        await settingsStore.updateSettings({ ...settings, backup });
        return "restored";
    } catch {
        return "failed";
    }
}

/** Retries an automatic backup that was waiting for data or for the cloud's file to be restored. */
async function resumeBackups(runtime: Runtime, restoredBackup: BackupFile): Promise<void> {
    await recordRestoredBackup(runtime.services.keyValueStore, restoredBackup);
    await runScheduledBackup(runtime);
}

/** Settings are stored outside the database, so they are written after its transaction commits. */
async function restoreBackup(runtime: Runtime, backup: BackupFile, options: RestoreOptions): Promise<RestoreResult> {
    const changes = await restoreBackupData(runtime.databases.user, backup);
    const settingsStatus = options.shouldRestoreSettings ? await restoreSettings(runtime, backup) : "skipped";
    // The restore is complete, so its report neither waits for an upload nor fails with one.
    resumeBackups(runtime, backup).catch((error: unknown) => console.info("resumeBackups failed:", String(error)));
    return { changes, settingsStatus };
}

/** Restores `backup`. Unlike with `useWriteMutation`, the caller shows a failure, because a toast would cover its sheet. */
export function useRestore(backup: BackupFile): UseMutationResult<RestoreResult, Error, RestoreOptions> {
    const runtime = useRuntime();

    return useMutation({
        mutationFn: (options) => restoreBackup(runtime, backup, options),
        onSuccess: () => invalidateTables(runtime.queryClient, USER_TABLES),
    });
}
