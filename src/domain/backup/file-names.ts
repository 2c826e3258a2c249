import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

export const RETAINED_BACKUP_COUNT = 5;

const FILE_NAME_PATTERN = /^slovko-backup-(\d{4}-\d{2}-\d{2})-(\d{6})(?:-([0-9a-f]+))?\.json$/;

type NamedFile = { name: string };
export type DatedBackup<File> = File & { createdAt: Date; seriesId: string | undefined };

/** Names a backup by its local time and, for an automatic one, its series. */
export function createBackupFileName(createdAt: Date, seriesId?: string): string {
    const suffix = seriesId === undefined ? "" : `-${seriesId}`;
    return `slovko-backup-${lightFormat(createdAt, "yyyy-MM-dd-HHmmss")}${suffix}.json`;
}

/** Selects those of `files` that `createBackupFileName` named, newest first. */
export function selectBackups<File extends NamedFile>(files: File[]): DatedBackup<File>[] {
    return files
        .flatMap((file) => {
            const match = FILE_NAME_PATTERN.exec(file.name);
            return match ? [{ ...file, createdAt: parseISO(`${match[1]}T${match[2]}`), seriesId: match[3] }] : [];
        })
        .filter(({ createdAt }) => isValid(createdAt))
        .sort((left, right) => right.createdAt.getTime() - left.createdAt.getTime());
}

/**
 * Selects the files of `seriesId` to delete after `newFileName` was written. That file is never selected, even when a
 * clock that was set back makes it look the oldest.
 */
export function selectExpiredBackups<File extends NamedFile>(
    files: File[],
    seriesId: string,
    newFileName: string,
): File[] {
    return selectBackups(files)
        .filter((backup) => backup.seriesId === seriesId && backup.name !== newFileName)
        .slice(RETAINED_BACKUP_COUNT - 1);
}
