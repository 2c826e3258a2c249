import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SelectRow from "@/components/controls/SelectRow";
import SettingsRow from "@/components/controls/SettingsRow";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useServices } from "@/context/runtime-context";
import { RETAINED_BACKUP_COUNT } from "@/domain/backup/file-names";
import { useBackupSettings } from "@/hooks/backup/use-backup-settings";
import { BACKUP_SCHEDULES } from "@/models/settings";

/** Where and how often automatic backups are made. */
export default function ScheduleSection(): ReactNode {
    const { t } = useTranslation("backup");
    const { backupDirectory } = useServices();
    const { settings, providers, selectProvider, selectSchedule, pickDirectory } = useBackupSettings();
    const { provider, schedule, directoryUri } = settings;
    const directoryHint = t("automatic.directoryHint", { fileCount: RETAINED_BACKUP_COUNT });

    return (
        <Section title={t("automatic.title")} footnote={provider === "directory" ? directoryHint : undefined}>
            <RowGroup>
                <SelectRow
                    icon="archive-outline"
                    label={t("automatic.provider")}
                    options={providers.map((value) => ({ value, label: t(`automatic.providers.${value}`) }))}
                    value={provider}
                    onChange={selectProvider}
                />
                {provider === "directory" && (
                    <SettingsRow
                        icon="folder-outline"
                        label={t("automatic.directory")}
                        value={directoryUri === null ? undefined : backupDirectory.getDirectoryName(directoryUri)}
                        onPress={pickDirectory}
                    />
                )}
                <SelectRow
                    icon="calendar-outline"
                    label={t("automatic.schedule")}
                    options={BACKUP_SCHEDULES.map((value) => ({ value, label: t(`automatic.schedules.${value}`) }))}
                    value={schedule}
                    isDisabled={provider === "none"}
                    onChange={selectSchedule}
                />
            </RowGroup>
        </Section>
    );
}
