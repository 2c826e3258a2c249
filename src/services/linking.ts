import { nativePackages } from "@/services/native-packages";
import type { Unsubscribe } from "@/services/subscription";

export type Linking = {
    /** Rejects when no app handles `url`. A deep link into this app comes back through `subscribeToUrls`. */
    openUrl(url: string): Promise<void>;
    /** Opens the app's page in system settings, where a blocked permission can be granted. */
    openAppSettings(): Promise<void>;
    /** Resolves to the deep link that launched the main activity, if any. */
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
        getInitialUrl: () => linking.getInitialURL(),
        subscribeToUrls(listener) {
            const subscription = linking.addEventListener("url", ({ url }) => listener(url));
            return () => subscription.remove();
        },
    };
}
