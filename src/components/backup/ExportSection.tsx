import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ActionRow from "@/components/backup/ActionRow";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useAnkiExport, useBackupExport } from "@/hooks/backup/use-exports";

/** The files that the user can send through the share sheet. */
export default function ExportSection(): ReactNode {
    const { t } = useTranslation("backup");
    const backupExport = useBackupExport();
    const ankiExport = useAnkiExport();

    return (
        <Section title={t("export.title")}>
            <RowGroup>
                <ActionRow
                    icon="share-social-outline"
                    label={t("export.backup")}
                    description={t("export.backupHint")}
                    isBusy={backupExport.isPending}
                    onPress={backupExport.mutate}
                />
                <ActionRow
                    icon="albums-outline"
                    label={t("export.anki")}
                    description={t("export.ankiHint")}
                    isBusy={ankiExport.isPending}
                    onPress={ankiExport.mutate}
                />
            </RowGroup>
        </Section>
    );
}
