import { parseBackup } from "@/domain/backup/backup-parsing";
import { createBackupFileName } from "@/domain/backup/file-names";
import { BACKUP_VERSION, type BackupFile, portableSettingsSchema } from "@/models/backup-file";
import { BACKUP_SECTIONS, type BackupData } from "@/models/backup-rows";
import type { Settings } from "@/models/settings";

/** Only automatic backups have a `seriesId`. */
type BackupHeader = { createdAt: Date; settings: Settings; seriesId?: string };

/** Returns whether `data` holds anything that the user did. Words of the day accumulate by themselves. */
export function hasUserActivity(data: BackupData): boolean {
    return BACKUP_SECTIONS.some((section) => section !== "wordOfDay" && data[section].length > 0);
}

/** Creates the file for `data`. Throws a `BackupError` instead of returning one that an import would reject. */
export function serializeBackup(
    data: BackupData,
    { createdAt, settings, seriesId }: BackupHeader,
): { name: string; mimeType: string; content: string } {
    const content = JSON.stringify({
        version: BACKUP_VERSION,
        createdAt: createdAt.toISOString(),
        seriesId,
        settings: portableSettingsSchema.parse(settings),
        ...data,
    } satisfies BackupFile);
    parseBackup(content);
    return { name: createBackupFileName(createdAt, seriesId), mimeType: "application/json", content };
}
