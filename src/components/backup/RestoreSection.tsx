import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ActionRow from "@/components/backup/ActionRow";
import BackupListSheet from "@/components/backup/BackupListSheet";
import RestoreErrorDialog from "@/components/backup/RestoreErrorDialog";
import RestoreSheet from "@/components/backup/RestoreSheet";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useBackupSettings } from "@/hooks/backup/use-backup-settings";
import { useRestoreSource } from "@/hooks/backup/use-restore-source";

/** Restores from a picked file or from the destination of the automatic backup. */
export default function RestoreSection(): ReactNode {
    const { t } = useTranslation("backup");
    const { provider, directoryUri } = useBackupSettings().settings;
    const { mutate: openSource, reset: closeSource, data, error, isPending, variables } = useRestoreSource();
    const pendingKind = isPending ? variables.kind : null;

    return (
        <Section title={t("restore.title")}>
            <RowGroup>
                {provider === "directory" && directoryUri !== null && (
                    <ActionRow
                        icon="folder-open-outline"
                        label={t("restore.fromDirectory")}
                        isBusy={pendingKind === "directory" || pendingKind === "directoryFile"}
                        onPress={() => openSource({ kind: "directory", directoryUri })}
                    />
                )}
                {(provider === "drive" || provider === "dropbox") && (
                    <ActionRow
                        icon="cloud-download-outline"
                        label={t("restore.fromCloud")}
                        isBusy={pendingKind === "cloud"}
                        onPress={() => openSource({ kind: "cloud" })}
                    />
                )}
                <ActionRow
                    icon="download-outline"
                    label={t("restore.fromFile")}
                    description={t("restore.fromFileHint")}
                    isBusy={pendingKind === "picker"}
                    onPress={() => openSource({ kind: "picker" })}
                />
            </RowGroup>
            {data?.files && (
                <BackupListSheet
                    files={data.files}
                    onSelect={(file) => openSource({ kind: "directoryFile", file })}
                    onClose={closeSource}
                />
            )}
            {data?.backup && <RestoreSheet backup={data.backup} onClose={closeSource} />}
            {error && <RestoreErrorDialog error={error} onClose={closeSource} />}
        </Section>
    );
}
