import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useRuntime } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import type { BackupStatus } from "@/domain/backup/backup-schedule";
import { runBackup } from "@/tasks/run-backup";

/** Backs up to the selected provider at once, and tells the user whether a backup was saved. */
export function useManualBackup(): UseMutationResult<BackupStatus, Error, { shouldOverwrite: boolean }> {
    const { t } = useTranslation(["backup", "common"]);
    const runtime = useRuntime();
    const showToast = useShowToast();

    return useMutation({
        mutationFn: (options) => runBackup(runtime, options),
        onSuccess: (status) => showToast({ message: t(status === "succeeded" ? "status.saved" : "status.notSaved") }),
        onError: () => showToast({ message: t("common:saveFailed") }),
    });
}
