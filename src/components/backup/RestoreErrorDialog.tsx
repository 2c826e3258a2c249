import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import AppText from "@/components/ui/AppText";
import Dialog from "@/components/ui/Dialog";
import { useDescribeBackupError } from "@/hooks/backup/use-describe-backup-error";

type RestoreErrorDialogProps = { error: Error; onClose: () => void };

/** Names the reason why a backup could not be opened. */
export default function RestoreErrorDialog({ error, onClose }: RestoreErrorDialogProps): ReactNode {
    const { t } = useTranslation(["backup", "common"]);
    const describeError = useDescribeBackupError();

    return (
        <Dialog
            title={t("errors.title")}
            buttons={<Button label={t("common:actions.ok")} onPress={onClose} />}
            onClose={onClose}
        >
            <AppText>{describeError(error) ?? t("errors.readFailed")}</AppText>
            <AppText color="muted">{t("errors.unchanged")}</AppText>
        </Dialog>
    );
}
