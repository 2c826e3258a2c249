import type { Sharing, TextFile } from "@/services/sharing";

import { simulateFailure } from "./simulate-failure";

export type FakeSharing = Sharing & { sharedTexts: string[]; sharedFiles: TextFile[]; shouldFail: boolean };

/** Creates a share sheet that records what it receives. */
export function createFakeSharing(): FakeSharing {
    const fake: FakeSharing = {
        sharedTexts: [],
        sharedFiles: [],
        shouldFail: false,
        async shareText(text) {
            simulateFailure(fake.shouldFail, "sharing.shareText");
            fake.sharedTexts.push(text);
        },
        async shareTextFile(file) {
            simulateFailure(fake.shouldFail, "sharing.shareTextFile");
            fake.sharedFiles.push(file);
        },
    };
    return fake;
}
