import { nativePackages } from "@/services/native-packages";

/** `size` is in bytes and available before the content is read. It is 0 when the document provider omits it. */
export type ReadableFile = { name: string; size: number; readBytes(): Promise<Uint8Array> };

export type FilePicker = {
    /** Resolves to null when the user cancels. Any file can be picked, so the caller validates it. */
    pickFile(): Promise<ReadableFile | null>;
};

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
            return { name, size: size ?? 0, readBytes: () => new File(uri).bytes() };
        },
    };
}
