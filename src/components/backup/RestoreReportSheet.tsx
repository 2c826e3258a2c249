import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SectionCountRow from "@/components/backup/SectionCountRow";
import Button from "@/components/controls/Button";
import Banner from "@/components/ui/Banner";
import RowGroup from "@/components/ui/RowGroup";
import Sheet from "@/components/ui/Sheet";
import type { RestoreResult } from "@/hooks/backup/use-restore";
import type { SectionChange } from "@/models/backup-file";

type RestoreReportSheetProps = { result: RestoreResult; onClose: () => void };

/** What a restore added and updated. */
export default function RestoreReportSheet({
    result: { changes, settingsStatus },
    onClose,
}: RestoreReportSheetProps): ReactNode {
    const { t } = useTranslation(["backup", "common"]);

    function describeChange({ addedCount, updatedCount }: SectionChange): string {
        const added = addedCount > 0 ? [t("restore.added", { rowCount: addedCount })] : [];
        const updated = updatedCount > 0 ? [t("restore.updated", { rowCount: updatedCount })] : [];
        return [...added, ...updated].join(", ");
    }

    return (
        <Sheet
            title={t("restore.reportTitle")}
            footer={<Button label={t("common:actions.done")} onPress={onClose} />}
            onClose={onClose}
        >
            {changes.length === 0 ? (
                <Banner tone="info" message={t("restore.noChanges")} />
            ) : (
                <RowGroup>
                    {changes.map((change) => (
                        <SectionCountRow
                            key={change.section}
                            section={change.section}
                            countText={describeChange(change)}
                        />
                    ))}
                </RowGroup>
            )}
            {settingsStatus === "restored" && <Banner tone="success" message={t("restore.settingsRestored")} />}
            {settingsStatus === "failed" && <Banner tone="error" message={t("restore.settingsFailed")} />}
        </Sheet>
    );
}
