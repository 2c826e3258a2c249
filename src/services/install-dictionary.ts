/** The directory that holds the dictionary's copy and nothing else. */
export type DictionaryDirectory = {
    listFileNames(): string[];
    /** Writes the bundled database to `fileName`. An interruption may leave a partial file. */
    copyAsset(fileName: string): Promise<void>;
    /** Must be atomic. */
    renameFile(fileName: string, newFileName: string): void;
    deleteFile(fileName: string): void;
};

const TEMPORARY_FILE_NAME = "dictionary.tmp";

/** Ensures that `directory` holds a complete copy of the dictionary with `contentHash`, and returns its file name. */
export async function installDictionary(directory: DictionaryDirectory, contentHash: string): Promise<string> {
    const fileName = `dictionary-${contentHash}.db`;
    const existingFileNames = directory.listFileNames();
    if (existingFileNames.includes(fileName)) {
        return fileName;
    }
    // Older versions and partial copies are deleted first, which frees storage for the new copy.
    for (const staleFileName of existingFileNames) {
        directory.deleteFile(staleFileName);
    }
    await directory.copyAsset(TEMPORARY_FILE_NAME);
    directory.renameFile(TEMPORARY_FILE_NAME, fileName);
    return fileName;
}
