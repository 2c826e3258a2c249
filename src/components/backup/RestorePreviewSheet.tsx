import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import SectionCountRow from "@/components/backup/SectionCountRow";
import ButtonPair from "@/components/controls/ButtonPair";
import SwitchRow from "@/components/controls/SwitchRow";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import Sheet from "@/components/ui/Sheet";
import { useFormatBackupTime } from "@/hooks/backup/use-format-backup-time";
import type { RestoreOptions } from "@/hooks/backup/use-restore";
import type { BackupFile } from "@/models/backup-file";
import { BACKUP_SECTIONS } from "@/models/backup-rows";

type RestorePreviewSheetProps = {
    backup: BackupFile;
    isRestoring: boolean;
    hasFailed: boolean;
    onRestore: (options: RestoreOptions) => void;
    onClose: () => void;
};

/** The date and contents of a backup, with the choice to restore it. It stays open while the restore runs. */
export default function RestorePreviewSheet({
    backup,
    isRestoring,
    hasFailed,
    onRestore,
    onClose,
}: RestorePreviewSheetProps): ReactNode {
    const { t } = useTranslation(["backup", "common"]);
    const formatBackupTime = useFormatBackupTime();
    const [shouldRestoreSettings, setShouldRestoreSettings] = useState(true);
    const sections = BACKUP_SECTIONS.filter((section) => backup[section].length > 0);

    function handleClose(): void {
        if (!isRestoring) {
            onClose();
        }
    }

    const footer = (
        <>
            {hasFailed && <Banner tone="error" message={t("restore.failed")} />}
            <ButtonPair
                secondary={{ label: t("common:actions.cancel"), isDisabled: isRestoring, onPress: onClose }}
                primary={{
                    label: t("restore.confirm"),
                    isBusy: isRestoring,
                    onPress: () => onRestore({ shouldRestoreSettings }),
                }}
            />
        </>
    );

    return (
        <Sheet title={t("restore.previewTitle")} footer={footer} onClose={handleClose}>
            <AppText variant="detail" color="muted">
                {t("restore.createdAt", { time: formatBackupTime(new Date(backup.createdAt)) })}
            </AppText>
            {backup.settings && (
                <RowGroup>
                    <SwitchRow
                        label={t("restore.includeSettings")}
                        value={shouldRestoreSettings}
                        isDisabled={isRestoring}
                        onChange={setShouldRestoreSettings}
                    />
                </RowGroup>
            )}
            {sections.length === 0 ? (
                <Banner tone="info" message={t("restore.noRows")} />
            ) : (
                <Section footnote={t("restore.mergeHint")}>
                    <RowGroup>
                        {sections.map((section) => (
                            <SectionCountRow
                                key={section}
                                section={section}
                                countText={t("restore.rowCount", { rowCount: backup[section].length })}
                            />
                        ))}
                    </RowGroup>
                </Section>
            )}
        </Sheet>
    );
}
