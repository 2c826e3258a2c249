/** Remote storage for one backup file. No provider is integrated, so release builds have no implementation. */
export type CloudBackup = {
    upload(json: string): Promise<void>;
    /** Resolves to null when nothing has been uploaded. */
    download(): Promise<string | null>;
};
