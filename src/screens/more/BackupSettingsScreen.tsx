import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import BackupStatusCard from "@/components/backup/BackupStatusCard";
import DeleteDataRow from "@/components/backup/DeleteDataRow";
import ExportSection from "@/components/backup/ExportSection";
import RestoreSection from "@/components/backup/RestoreSection";
import ScheduleSection from "@/components/backup/ScheduleSection";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";

/** Automatic backups, restore, export and the deletion of all data. */
export default function BackupSettingsScreen(): ReactNode {
    const { t } = useTranslation("settings");

    return (
        <Screen title={t("backup.title")}>
            <ScreenScrollView>
                <BackupStatusCard />
                <ScheduleSection />
                <RestoreSection />
                <ExportSection />
                <RowGroup>
                    <DeleteDataRow />
                </RowGroup>
            </ScreenScrollView>
        </Screen>
    );
}
