import { BackupError } from "@/domain/backup/backup-error";
import { assertSizeLimit, parseBackup } from "@/domain/backup/backup-parsing";
import type { BackupFile } from "@/models/backup-file";
import { decodeText } from "@/utils/decode-text";

/** Decodes and parses `file`. A file over the size limit is rejected without being read. */
export async function readBackup(file: { size: number; readBytes(): Promise<Uint8Array> }): Promise<BackupFile> {
    assertSizeLimit(file.size);
    const decodedText = decodeText(await file.readBytes());
    if (decodedText === null) {
        throw new BackupError("invalidEncoding");
    }
    return parseBackup(decodedText.text);
}
