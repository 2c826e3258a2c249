import { BackupError } from "@/domain/backup/backup-error";
import { parseBackup } from "@/domain/backup/backup-parsing";
import type { BackupStatus } from "@/domain/backup/backup-schedule";
import { selectExpiredBackups } from "@/domain/backup/file-names";
import type { BackupFile } from "@/models/backup-file";
import type { CloudBackup } from "@/services/cloud-backup";
import type { Services } from "@/services/services";
import type { TextFile } from "@/services/sharing";
import { isRestoredBackup } from "@/storage/backup/series-storage";

type SeriesFile = TextFile & { seriesId: string };

async function rotateBackups({ backupDirectory }: Services, directoryUri: string, newFile: SeriesFile): Promise<void> {
    const files = await backupDirectory.listFiles(directoryUri);
    for (const { uri } of selectExpiredBackups(files, newFile.seriesId, newFile.name)) {
        await backupDirectory.deleteFile(uri);
    }
}

/** Writes `file` to the directory, and only then deletes the oldest files of its series. */
export async function saveToDirectory(
    services: Services,
    file: SeriesFile,
    directoryUri: string | null,
): Promise<BackupStatus> {
    if (directoryUri === null) {
        return "directoryFailed";
    }
    try {
        await services.backupDirectory.writeFile(directoryUri, file);
    } catch (error) {
        console.info("Writing to the backup directory failed:", String(error));
        return "directoryFailed";
    }
    // The backup is complete, and the next rotation deletes the files that this one leaves.
    await rotateBackups(services, directoryUri, file).catch(() => undefined);
    return "succeeded";
}

function getCloudBackup({ cloudBackup }: Services): CloudBackup {
    if (cloudBackup === null) {
        throw new Error("services.cloudBackup is null in this build");
    }
    return cloudBackup;
}

/** Downloads the cloud's backup. Throws a `BackupError` when offline, or when the file is missing or invalid. */
export async function downloadBackup(services: Services): Promise<BackupFile> {
    if (!(await services.network.isOnline())) {
        throw new BackupError("offline");
    }
    const json = await getCloudBackup(services).download();
    if (json === null) {
        throw new BackupError("notFound");
    }
    return parseBackup(json);
}

async function canReplaceCloudBackup(services: Services, seriesId: string): Promise<boolean> {
    try {
        const backup = await downloadBackup(services);
        return backup.seriesId === seriesId || (await isRestoredBackup(services.keyValueStore, backup));
    } catch (error) {
        if (!(error instanceof BackupError) || error.code === "offline") {
            throw error;
        }
        // A file that this release cannot read may be a good backup of a later release.
        return error.code === "notFound";
    }
}

/** Uploads `file`. The cloud holds one file, so one of unknown data is replaced only with `shouldOverwrite`. */
export async function saveToCloud(
    services: Services,
    file: SeriesFile,
    shouldOverwrite: boolean,
): Promise<BackupStatus> {
    if (!(await services.network.isOnline())) {
        return "offline";
    }
    if (!shouldOverwrite && !(await canReplaceCloudBackup(services, file.seriesId))) {
        return "conflict";
    }
    await getCloudBackup(services).upload(file.content);
    return "succeeded";
}
