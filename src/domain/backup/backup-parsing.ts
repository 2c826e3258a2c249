import { z } from "zod";

import { BackupError } from "@/domain/backup/backup-error";
import { BACKUP_VERSION, type BackupFile, backupFileSchema, MAX_BACKUP_SIZE } from "@/models/backup-file";
import { BACKUP_SECTIONS } from "@/models/backup-rows";

// NUL and unpaired surrogates, which JSON can escape but SQLite does not return as they were written.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

const envelopeSchema = z.looseObject({}).refine((value) => BACKUP_SECTIONS.some((section) => section in value));

function replaceUnstorableCharacters(_key: string, value: unknown): unknown {
    return typeof value === "string" ? value.replace(UNSTORABLE_CHARACTERS, "\ufffd") : value;
}

/** Throws a `BackupError` when `size` exceeds `MAX_BACKUP_SIZE` bytes. */
export function assertSizeLimit(size: number): void {
    if (size > MAX_BACKUP_SIZE) {
        throw new BackupError("tooLarge");
    }
}

function parseJson(text: string): unknown {
    if (text === "") {
        throw new BackupError("emptyFile");
    }
    try {
        return JSON.parse(text, replaceUnstorableCharacters);
    } catch {
        throw new BackupError(text.startsWith("{") ? "invalidJson" : "foreignFile");
    }
}

function validateBackup(value: unknown): BackupFile {
    const envelope = envelopeSchema.safeParse(value);
    if (!envelope.success) {
        throw new BackupError("foreignFile");
    }
    const { version } = envelope.data;
    if (typeof version === "number" && version !== BACKUP_VERSION) {
        throw new BackupError("unsupportedVersion", String(version));
    }
    const result = backupFileSchema.safeParse(value);
    if (!result.success) {
        throw new BackupError("invalidField", z.core.toDotPath(result.error.issues[0].path));
    }
    return result.data;
}

/** Parses and validates the text of a backup. Throws a `BackupError` that names the first problem. */
export function parseBackup(json: string): BackupFile {
    assertSizeLimit(new TextEncoder().encode(json).length);
    return validateBackup(parseJson(json.trim()));
}
