import type { Clipboard } from "@/services/clipboard";
import type { InstantRequest, InstantWindow } from "@/services/instant-window";
import type { Unsubscribe } from "@/services/subscription";

import { createEmitter } from "./emitter";
import type { FakeLinking } from "./fake-linking";

export type FakeInstantWindow = InstantWindow & {
    finishCount: number;
    openedUrls: string[];
    /** Simulates text sent from another app. The default source is "selection". */
    sendText(text: string | null, source?: InstantRequest["source"]): void;
    /** Simulates a tap on the bubble, which opens the window with the clipboard's text. */
    sendClipboard(): Promise<void>;
    /** Reports each change of `isInFront`. */
    subscribeToVisibility(listener: () => void): Unsubscribe;
};

/** Creates a window that is in front from a request until it finishes. "Open in app" arrives through `linking`. */
export function createFakeInstantWindow(clipboard: Clipboard, linking: FakeLinking): FakeInstantWindow {
    const requests = createEmitter<InstantRequest>();
    const visibilityChanges = createEmitter();
    let currentRequest: InstantRequest | null = null;
    let requestCount = 0;

    const fake: FakeInstantWindow = {
        finishCount: 0,
        openedUrls: [],
        sendText(text, source = "selection") {
            requestCount += 1;
            currentRequest = { id: requestCount, source, text };
            requests.emit(currentRequest);
            visibilityChanges.emit();
        },
        sendClipboard: async () => fake.sendText(await clipboard.readText(), "clipboard"),
        subscribeToVisibility: visibilityChanges.subscribe,
        subscribeToRequests(listener) {
            if (currentRequest) {
                listener(currentRequest);
            }
            return requests.subscribe(listener);
        },
        isInFront: () => currentRequest !== null,
        async finish() {
            fake.finishCount += 1;
            currentRequest = null;
            visibilityChanges.emit();
        },
        async openMainApp(url) {
            fake.openedUrls.push(url);
            await fake.finish();
            linking.receiveUrl(url);
        },
    };
    return fake;
}
