import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import { formatAnkiNotes } from "@/domain/backup/anki-export";
import { serializeBackup } from "@/domain/backup/backup-serialization";
import { useDescribeBackupError } from "@/hooks/backup/use-describe-backup-error";
import { readBackupData } from "@/storage/backup/export-storage";
import { listFavorites } from "@/storage/user/favorite-storage";

// SQLite reads a negative limit as no limit.
const ALL_ROWS = { filter: "", offset: 0, limit: -1 };

/** Shares a backup file. A failure is shown to the user. */
export function useBackupExport(): UseMutationResult<void, Error, void> {
    const { t } = useTranslation("backup");
    const { services, databases, settingsStore } = useRuntime();
    const showToast = useShowToast();
    const describeError = useDescribeBackupError();

    return useMutation({
        mutationFn: async () => {
            const header = { createdAt: services.clock.getNow(), settings: settingsStore.getSettings() };
            await services.sharing.shareTextFile(serializeBackup(await readBackupData(databases.user), header));
        },
        onError: (error) => showToast({ message: describeError(error) ?? t("export.failed") }),
    });
}

/** Shares the favorites as a file for Anki. A failure or an empty list is shown to the user. */
export function useAnkiExport(): UseMutationResult<void, Error, void> {
    const { t } = useTranslation("backup");
    const { services, databases } = useRuntime();
    const showToast = useShowToast();

    return useMutation({
        mutationFn: async () => {
            const favorites = await listFavorites(databases, ALL_ROWS);
            if (favorites.length === 0) {
                showToast({ message: t("export.noFavorites") });
                return;
            }
            const content = formatAnkiNotes(favorites);
            await services.sharing.shareTextFile({ name: "slovko-favorites.txt", mimeType: "text/plain", content });
        },
        onError: () => showToast({ message: t("export.failed") }),
    });
}
