import type { Clipboard } from "@/services/clipboard";
import { loadInstantWindowModule, type NativeInstantRequest } from "@/services/instant-window-module";
import type { Unsubscribe } from "@/services/subscription";

export type InstantRequest = {
    /** Increases with every request, also when the text repeats. */
    id: number;
    /** A tap on the bubble has the source "clipboard". */
    source: NativeInstantRequest["source"];
    /** Untrusted text of any length, or null when there is none, as for an empty or sensitive clipboard. */
    text: string | null;
};

export type InstantWindow = {
    /** Reports the request that opened the window, then each one that replaces it. */
    subscribeToRequests(listener: (request: InstantRequest) => void): Unsubscribe;
    /** Back handlers are shared by both roots. While this is true, only the window's handler may act. */
    isInFront(): boolean;
    /** Closes the window and returns to the calling app. */
    finish(): Promise<void>;
    /** Opens the main app at the deep link `url` and closes the window. */
    openMainApp(url: string): Promise<void>;
};

/** Creates the service of the translucent activity. It reads `clipboard` once for each tap on the bubble. */
export function createInstantWindow(clipboard: Clipboard): InstantWindow {
    const nativeModule = loadInstantWindowModule();
    let latest: { id: number; text: Promise<string | null> } | null = null;

    function resolveText({ id, source, text }: NativeInstantRequest): Promise<string | null> {
        if (latest?.id !== id) {
            latest = {
                id,
                text: source === "clipboard" ? clipboard.readText().catch(() => null) : Promise.resolve(text),
            };
        }
        return latest.text;
    }

    return {
        subscribeToRequests(listener) {
            let isSubscribed = true;
            let lastRequestId = 0;

            async function handleRequest(request: NativeInstantRequest | null): Promise<void> {
                if (!request || request.id <= lastRequestId) {
                    return;
                }
                lastRequestId = request.id;
                const text = await resolveText(request);
                if (isSubscribed && request.id === lastRequestId) {
                    listener({ ...request, text });
                }
            }

            // Events sent before JavaScript starts are lost, so the stored request is fetched after subscribing.
            const subscription = nativeModule.addListener("onRequest", handleRequest);
            void handleRequest(nativeModule.getRequest());
            return () => {
                isSubscribed = false;
                subscription.remove();
            };
        },
        isInFront: () => nativeModule.isInFront(),
        finish: () => nativeModule.finish(),
        openMainApp: (url) => nativeModule.openMainApp(url),
    };
}
