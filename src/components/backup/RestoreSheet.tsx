import type { ReactNode } from "react";

import RestorePreviewSheet from "@/components/backup/RestorePreviewSheet";
import RestoreReportSheet from "@/components/backup/RestoreReportSheet";
import { useRestore } from "@/hooks/backup/use-restore";
import type { BackupFile } from "@/models/backup-file";

type RestoreSheetProps = { backup: BackupFile; onClose: () => void };

/** Shows what `backup` holds and, once it is restored, what changed. */
export default function RestoreSheet({ backup, onClose }: RestoreSheetProps): ReactNode {
    const restore = useRestore(backup);

    if (restore.isSuccess) {
        return <RestoreReportSheet result={restore.data} onClose={onClose} />;
    }
    return (
        <RestorePreviewSheet
            backup={backup}
            isRestoring={restore.isPending}
            hasFailed={restore.isError}
            onRestore={restore.mutate}
            onClose={onClose}
        />
    );
}
