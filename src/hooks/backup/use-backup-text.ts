import { useTranslation } from "react-i18next";

import { BackupError } from "@/domain/backup/backup-error";
import { useFormatDay } from "@/hooks/use-format-day";
import { useInterfaceLanguage } from "@/hooks/use-interface-language";
import { formatDate } from "@/i18n/format-date";
import { BACKUP_VERSION, MAX_BACKUP_SIZE_MB } from "@/models/backup-file";

/** Returns a function that formats the day and time of a backup, such as "Today, 10:00". */
export function useFormatBackupTime(): (date: Date) => string {
    const formatDay = useFormatDay();
    const language = useInterfaceLanguage();
    return (date) => `${formatDay(date)}, ${formatDate(date, "p", language)}`;
}

/** Returns a function that names the cause of a `BackupError`, and gives null for any other error. */
export function useDescribeBackupError(): (error: Error) => string | null {
    const { t } = useTranslation("backup");
    const limits = { version: BACKUP_VERSION, maxSize: MAX_BACKUP_SIZE_MB };
    return (error) =>
        error instanceof BackupError ? t(`errors.${error.code}`, { detail: error.detail, ...limits }) : null;
}
