export type BackupErrorCode =
    | "tooLarge"
    | "emptyFile"
    | "invalidEncoding"
    | "invalidJson"
    | "foreignFile"
    | "unsupportedVersion"
    | "invalidField"
    | "notFound"
    | "offline";

/** A backup that cannot be restored. `detail` is the unsupported version or the path of the invalid field. */
export class BackupError extends Error {
    readonly code: BackupErrorCode;
    readonly detail: string;

    constructor(code: BackupErrorCode, detail = "") {
        super(`Backup rejected: ${code} ${detail}`.trim());
        this.code = code;
        this.detail = detail;
    }
}
