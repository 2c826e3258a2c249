import { nativePackages } from "@/services/native-packages";

/** `size` is in bytes and available before the content is read. */
export type ReadableFile = { name: string; size: number; readBytes(): Promise<Uint8Array> };

export type FilePicker = {
    /** Resolves to null when the user cancels. Any file can be picked, so the caller validates it. */
    pickFile(): Promise<ReadableFile | null>;
};

/** Measures a temporary copy, which is streamed off the main thread, so that no content is held in memory. */
async function measureFileSize(uri: string): Promise<number> {
    const { File, Paths } = nativePackages.loadFileSystem();
    const cachedCopy = new File(Paths.cache, "picked-file.tmp");
    try {
        // File.copy trusts the size of the source's descriptor, which is 0 for a pipe.
        await nativePackages.loadLegacyFileSystem().copyAsync({ from: uri, to: cachedCopy.uri });
        return cachedCopy.size;
    } finally {
        if (cachedCopy.exists) {
            cachedCopy.delete();
        }
    }
}

/** Creates the service that opens Android's document picker. */
export function createFilePicker(): FilePicker {
    const { getDocumentAsync } = nativePackages.loadDocumentPicker();
    const { File } = nativePackages.loadFileSystem();
    return {
        async pickFile() {
            const result = await getDocumentAsync({
                // Document providers disagree on the MIME types of .srt and .json files.
                type: "*/*",
                // The copy runs on the main thread before any size check, so a picked video would freeze the app.
                copyToCacheDirectory: false,
            });
            if (result.canceled) {
                return null;
            }
            const [{ name, size, uri }] = result.assets;
            // A document provider that does not know the size omits it or reports 0.
            return { name, size: size || (await measureFileSize(uri)), readBytes: () => new File(uri).bytes() };
        },
    };
}
