import { useTranslation } from "react-i18next";

import { BackupError } from "@/domain/backup/backup-error";
import { BACKUP_VERSION, MAX_BACKUP_SIZE_MB } from "@/models/backup-file";

/** Returns a function that names the cause of a `BackupError`, and gives null for any other error. */
export function useDescribeBackupError(): (error: Error) => string | null {
    const { t } = useTranslation("backup");
    const limits = { version: BACKUP_VERSION, maxSize: MAX_BACKUP_SIZE_MB };
    return (error) =>
        error instanceof BackupError ? t(`errors.${error.code}`, { detail: error.detail, ...limits }) : null;
}
