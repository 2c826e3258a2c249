import type { BackupDirectory } from "@/services/backup-directory";

import { createReadableFile } from "./fake-file-picker";
import { simulateFailure } from "./simulate-failure";

export type FakeBackupDirectory = BackupDirectory & {
    /** The directory that the user picks, or null to cancel. */
    nextDirectoryUri: string | null;
    /** File contents by URI, which is `${directoryUri}/${name}`. */
    files: Map<string, string>;
    /** Simulates a lost grant: every file operation rejects. */
    shouldFail: boolean;
};

function getLastSegment(uri: string): string {
    return uri.slice(uri.lastIndexOf("/") + 1);
}

/** Creates in-memory directories. */
export function createFakeBackupDirectory(): FakeBackupDirectory {
    const fake: FakeBackupDirectory = {
        nextDirectoryUri: "content://documents/Backups",
        files: new Map(),
        shouldFail: false,
        pickDirectory: async () => fake.nextDirectoryUri,
        getDirectoryName: getLastSegment,
        async writeFile(directoryUri, { name, content }) {
            simulateFailure(fake.shouldFail, "backupDirectory.writeFile");
            fake.files.set(`${directoryUri}/${name}`, content);
        },
        async listFiles(directoryUri) {
            simulateFailure(fake.shouldFail, "backupDirectory.listFiles");
            return [...fake.files]
                .filter(([uri]) => uri.startsWith(`${directoryUri}/`))
                .map(([uri, content]) => ({ uri, ...createReadableFile(getLastSegment(uri), content) }));
        },
        async deleteFile(fileUri) {
            simulateFailure(fake.shouldFail, "backupDirectory.deleteFile");
            fake.files.delete(fileUri);
        },
    };
    return fake;
}
