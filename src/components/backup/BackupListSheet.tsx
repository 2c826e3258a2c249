import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SettingsRow from "@/components/controls/SettingsRow";
import RowGroup from "@/components/ui/RowGroup";
import Sheet from "@/components/ui/Sheet";
import type { DatedBackup } from "@/domain/backup/file-names";
import { useFormatBackupTime } from "@/hooks/backup/use-format-backup-time";
import type { ReadableFile } from "@/services/file-picker";

const BYTES_PER_KILOBYTE = 1000;

type BackupListSheetProps = {
    files: DatedBackup<ReadableFile>[];
    onSelect: (file: ReadableFile) => void;
    onClose: () => void;
};

/** The backups of a directory, each with its time and size. */
export default function BackupListSheet({ files, onSelect, onClose }: BackupListSheetProps): ReactNode {
    const { t } = useTranslation("backup");
    const formatBackupTime = useFormatBackupTime();

    return (
        <Sheet title={t("restore.selectBackup")} onClose={onClose}>
            <RowGroup>
                {files.map((file) => (
                    <SettingsRow
                        key={file.name}
                        icon="document-text-outline"
                        label={formatBackupTime(file.createdAt)}
                        value={t("restore.fileSize", { size: Math.ceil(file.size / BYTES_PER_KILOBYTE) })}
                        onPress={() => onSelect(file)}
                    />
                ))}
            </RowGroup>
        </Sheet>
    );
}
