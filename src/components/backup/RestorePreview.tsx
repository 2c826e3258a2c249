import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import SectionCountRow from "@/components/backup/SectionCountRow";
import Button from "@/components/controls/Button";
import SwitchRow from "@/components/controls/SwitchRow";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useFormatBackupTime } from "@/hooks/backup/use-format-backup-time";
import type { RestoreOptions } from "@/hooks/backup/use-restore";
import type { BackupFile } from "@/models/backup-file";
import { BACKUP_SECTIONS } from "@/models/backup-rows";

type RestorePreviewProps = {
    backup: BackupFile;
    isRestoring: boolean;
    hasFailed: boolean;
    onRestore: (options: RestoreOptions) => void;
    onCancel: () => void;
};

/** The date and contents of a backup, with the choice to restore it. */
export default function RestorePreview({
    backup,
    isRestoring,
    hasFailed,
    onRestore,
    onCancel,
}: RestorePreviewProps): ReactNode {
    const { t } = useTranslation(["backup", "common"]);
    const formatBackupTime = useFormatBackupTime();
    const [shouldRestoreSettings, setShouldRestoreSettings] = useState(true);
    const sections = BACKUP_SECTIONS.filter((section) => backup[section].length > 0);

    return (
        <>
            <AppText variant="detail" color="muted">
                {t("restore.createdAt", { time: formatBackupTime(new Date(backup.createdAt)) })}
            </AppText>
            {sections.length === 0 ? (
                <Banner tone="info" message={t("restore.noRows")} />
            ) : (
                <Section footnote={t("restore.mergeHint")}>
                    <RowGroup>
                        {sections.map((section) => (
                            <SectionCountRow key={section} section={section} countText={`${backup[section].length}`} />
                        ))}
                    </RowGroup>
                </Section>
            )}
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
            {hasFailed && <Banner tone="error" message={t("restore.failed")} />}
            <Button
                label={t("restore.confirm")}
                isBusy={isRestoring}
                onPress={() => onRestore({ shouldRestoreSettings })}
            />
            <Button
                variant="secondary"
                label={t("common:actions.cancel")}
                isDisabled={isRestoring}
                onPress={onCancel}
            />
        </>
    );
}
