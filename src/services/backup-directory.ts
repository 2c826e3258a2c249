import { requireNativeModule } from "expo";

import type { ReadableFile } from "@/services/file-picker";
import { nativePackages } from "@/services/native-packages";
import type { TextFile } from "@/services/sharing";

type DirectoryFile = ReadableFile & { uri: string };

/** File access in a directory that the user picked. Calls reject once the directory or its grant is gone. */
export type BackupDirectory = {
    /** Resolves to a URI that stays valid across restarts, or to null when the user cancels. */
    pickDirectory(): Promise<string | null>;
    getDirectoryName(directoryUri: string): string;
    /** Creates a new file. `file.name` must be unique, because document providers do not overwrite. */
    writeFile(directoryUri: string, file: TextFile): Promise<void>;
    /** Lists every file of the directory, including those of other apps, in no defined order. */
    listFiles(directoryUri: string): Promise<DirectoryFile[]>;
    deleteFile(fileUri: string): Promise<void>;
};

type DocumentTreeModule = {
    getDirectoryName(treeUri: string): string;
    listFiles(treeUri: string): Promise<Omit<DirectoryFile, "readBytes">[]>;
};

/** Returns the last path segment of the document ID in `uri`, such as "Backups" for "primary%3ADocs%2FBackups". */
function getDocumentName(uri: string): string {
    return decodeURIComponent(uri).split(/[/:]/).filter(Boolean).at(-1) ?? uri;
}

/** Creates directory access through Android's Storage Access Framework. */
export function createBackupDirectory(): BackupDirectory {
    const { Directory, File } = nativePackages.loadFileSystem();
    const { StorageAccessFramework } = nativePackages.loadLegacyFileSystem();
    const documentTree = requireNativeModule<DocumentTreeModule>("DocumentTree");
    return {
        async pickDirectory() {
            // The launcher behind Directory.pickDirectoryAsync is lost when the first of two activities is destroyed.
            const result = await StorageAccessFramework.requestDirectoryPermissionsAsync();
            return result.granted ? result.directoryUri : null;
        },
        getDirectoryName(directoryUri) {
            try {
                return documentTree.getDirectoryName(directoryUri);
            } catch {
                // A directory that is gone still needs a name beside the failed backup's status.
                return getDocumentName(directoryUri);
            }
        },
        async writeFile(directoryUri, { name, mimeType, content }) {
            const file = new Directory(directoryUri).createFile(name, mimeType);
            try {
                file.write(content);
            } catch (error) {
                // A partial file would be listed as the latest backup.
                file.delete();
                throw error;
            }
        },
        async listFiles(directoryUri) {
            const files = await documentTree.listFiles(directoryUri);
            return files.map((file) => ({ ...file, readBytes: () => new File(file.uri).bytes() }));
        },
        async deleteFile(fileUri) {
            new File(fileUri).delete();
        },
    };
}
