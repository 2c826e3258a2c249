import { nativePackages } from "@/services/native-packages";
import type { Unsubscribe } from "@/services/subscription";

export type Linking = {
    /** Rejects when no app handles `url`. A deep link into this app comes back through `subscribeToUrls`. */
    openUrl(url: string): Promise<void>;
    /** Opens the app's page in system settings, where a blocked permission can be granted. */
    openAppSettings(): Promise<void>;
    /** Resolves to the deep link that arrived before `subscribeToUrls` was called, if any. Each link is reported once. */
    getInitialUrl(): Promise<string | null>;
    subscribeToUrls(listener: (url: string) => void): Unsubscribe;
};

/** Creates the service for outgoing URLs, incoming deep links and system settings. */
export function createLinking(): Linking {
    const linking = nativePackages.loadLinking();
    return {
        async openUrl(url) {
            await linking.openURL(url);
        },
        openAppSettings: () => linking.openSettings(),
        async getInitialUrl() {
            // getInitialURL reads the activity's first intent, which is stale when Android restores a task from Recents.
            const url = linking.getLinkingURL();
            linking.clearInitialURL();
            return url;
        },
        subscribeToUrls(listener) {
            const subscription = linking.addEventListener("url", ({ url }) => {
                linking.clearInitialURL();
                listener(url);
            });
            return () => subscription.remove();
        },
    };
}
