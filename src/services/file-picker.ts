import { nativePackages } from "@/services/native-packages";

/** A file whose `size`, in bytes, is known before its content is read. */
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
            // Document providers disagree on the MIME types of .srt and .json files.
            const result = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
            if (result.canceled) {
                return null;
            }
            const [{ name, uri }] = result.assets;
            const file = new File(uri);
            return { name, size: file.size, readBytes: () => file.bytes() };
        },
    };
}
