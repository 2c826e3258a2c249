import type { CloudBackup } from "@/services/cloud-backup";

import { simulateFailure } from "./simulate-failure";

export type FakeCloudBackup = CloudBackup & { storedJson: string | null; uploadCount: number; shouldFail: boolean };

/** Creates a cloud provider that keeps its file in memory. */
export function createFakeCloudBackup(): FakeCloudBackup {
    const fake: FakeCloudBackup = {
        storedJson: null,
        uploadCount: 0,
        shouldFail: false,
        async upload(json) {
            simulateFailure(fake.shouldFail, "cloudBackup.upload");
            fake.storedJson = json;
            fake.uploadCount += 1;
        },
        async download() {
            simulateFailure(fake.shouldFail, "cloudBackup.download");
            return fake.storedJson;
        },
    };
    return fake;
}
