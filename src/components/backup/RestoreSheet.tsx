import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import RestorePreview from "@/components/backup/RestorePreview";
import RestoreReport from "@/components/backup/RestoreReport";
import Sheet from "@/components/ui/Sheet";
import { useRestore } from "@/hooks/backup/use-restore";
import type { BackupFile } from "@/models/backup-file";

type RestoreSheetProps = { backup: BackupFile; onClose: () => void };

/** Shows what `backup` holds and, once it is restored, what changed. It stays open while the restore runs. */
export default function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactNode {
    const { t } = useTranslation("backup");
    const restore = useRestore(backup);

    function handleClose(): void {
        if (!restore.isPending) {
            onClose();
        }
    }

    if (restore.isSuccess) {
        // The key resets the scroll position.
        return (
            <Sheet key="report" title={t("restore.reportTitle")} onClose={onClose}>
                <RestoreReport result={restore.data} onClose={onClose} />
            </Sheet>
        );
    }
    return (
        <Sheet title={t("restore.previewTitle")} onClose={handleClose}>
            <RestorePreview
                backup={backup}
                isRestoring={restore.isPending}
                hasFailed={restore.isError}
                onRestore={restore.mutate}
                onCancel={handleClose}
            />
        </Sheet>
    );
}
