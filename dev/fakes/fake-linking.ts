import type { Linking } from "@/services/linking";

import { createEmitter } from "./emitter";
import { simulateFailure } from "./simulate-failure";

export type FakeLinking = Linking & {
    initialUrl: string | null;
    openedUrls: string[];
    appSettingsOpenCount: number;
    shouldFail: boolean;
    /** Simulates a deep link that arrives while the app runs. */
    receiveUrl(url: string): void;
};

/** Creates linking that records outgoing URLs and, like Android, delivers those with `scheme` back to the app. */
export function createFakeLinking(scheme: string): FakeLinking {
    const incomingUrls = createEmitter<string>();
    const fake: FakeLinking = {
        initialUrl: null,
        openedUrls: [],
        appSettingsOpenCount: 0,
        shouldFail: false,
        receiveUrl: incomingUrls.emit,
        async openUrl(url) {
            simulateFailure(fake.shouldFail, "linking.openUrl");
            fake.openedUrls.push(url);
            if (url.startsWith(`${scheme}://`)) {
                fake.receiveUrl(url);
            }
        },
        async openAppSettings() {
            fake.appSettingsOpenCount += 1;
        },
        getInitialUrl: async () => fake.initialUrl,
        subscribeToUrls: incomingUrls.subscribe,
    };
    return fake;
}
