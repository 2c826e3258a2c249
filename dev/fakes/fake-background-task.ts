import type { BackgroundTask } from "@/services/background-task";

import { simulateFailure } from "./simulate-failure";

export type FakeBackgroundTask = BackgroundTask & { isRegistered: boolean; shouldFail: boolean };

/** Creates a scheduler that records the registration and runs nothing. */
export function createFakeBackgroundTask(): FakeBackgroundTask {
    const fake: FakeBackgroundTask = {
        isRegistered: false,
        shouldFail: false,
        async register() {
            simulateFailure(fake.shouldFail, "backgroundTask.register");
            fake.isRegistered = true;
        },
    };
    return fake;
}
