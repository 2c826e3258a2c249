import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useServices } from "@/context/runtime-context";
import { BackupError } from "@/domain/backup/backup-error";
import { readBackup } from "@/domain/backup/backup-reading";
import { type DatedBackup, selectBackups } from "@/domain/backup/file-names";
import type { BackupFile } from "@/models/backup-file";
import type { ReadableFile } from "@/services/file-picker";
import type { Services } from "@/services/services";
import { downloadBackup } from "@/tasks/backup-destinations";

type RestoreSource =
    | { kind: "picker" }
    | { kind: "cloud" }
    | { kind: "directory"; directoryUri: string }
    | { kind: "directoryFile"; file: ReadableFile };

/** A directory gives `files` to select from, a cancelled picker nothing, and any other source a `backup`. */
type SourceContent = { backup?: BackupFile; files?: DatedBackup<ReadableFile>[] };

async function openSource(services: Services, source: RestoreSource): Promise<SourceContent> {
    switch (source.kind) {
        case "picker": {
            const file = await services.filePicker.pickFile();
            return file === null ? {} : { backup: await readBackup(file) };
        }
        case "cloud":
            return { backup: await downloadBackup(services) };
        case "directory": {
            const files = selectBackups(await services.backupDirectory.listFiles(source.directoryUri));
            if (files.length === 0) {
                throw new BackupError("notFound");
            }
            return { files };
        }
        case "directoryFile":
            return { backup: await readBackup(source.file) };
    }
}

/** Reads a source of backups without changing any data. */
export function useRestoreSource(): UseMutationResult<SourceContent, Error, RestoreSource> {
    const services = useServices();
    return useMutation({ mutationFn: (source) => openSource(services, source) });
}
