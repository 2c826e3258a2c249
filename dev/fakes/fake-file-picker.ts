import type { FilePicker, ReadableFile } from "@/services/file-picker";

import { simulateFailure } from "./simulate-failure";

export type FakeFilePicker = FilePicker & {
    /** The file that the user picks, or null to cancel. A string is encoded as UTF-8. */
    nextFile: { name: string; content: string | Uint8Array } | null;
    shouldFailReads: boolean;
    readCount: number;
};

/** Creates an in-memory file. A string `content` is encoded as UTF-8. */
export function createReadableFile(name: string, content: string | Uint8Array): ReadableFile {
    const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
    return { name, size: bytes.length, readBytes: async () => bytes };
}

/** Creates a picker that returns `nextFile`. */
export function createFakeFilePicker(): FakeFilePicker {
    const fake: FakeFilePicker = {
        nextFile: null,
        shouldFailReads: false,
        readCount: 0,
        async pickFile() {
            if (!fake.nextFile) {
                return null;
            }
            const file = createReadableFile(fake.nextFile.name, fake.nextFile.content);
            return {
                ...file,
                async readBytes() {
                    fake.readCount += 1;
                    simulateFailure(fake.shouldFailReads, "file.readBytes");
                    return file.readBytes();
                },
            };
        },
    };
    return fake;
}
