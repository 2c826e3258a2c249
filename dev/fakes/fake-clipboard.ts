import type { Clipboard } from "@/services/clipboard";

export type FakeClipboard = Clipboard & { text: string; isSensitive: boolean; readCount: number };

/** Creates an empty clipboard. */
export function createFakeClipboard(): FakeClipboard {
    const fake: FakeClipboard = {
        text: "",
        isSensitive: false,
        readCount: 0,
        async readText() {
            fake.readCount += 1;
            return fake.isSensitive ? null : fake.text || null;
        },
    };
    return fake;
}
