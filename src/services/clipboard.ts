import { loadInstantWindowModule } from "@/services/instant-window-module";
import { nativePackages } from "@/services/native-packages";

export type Clipboard = {
    /** Resolves to null when the clipboard holds no text or its clip is marked sensitive. */
    readText(): Promise<string | null>;
};

/** Creates the clipboard reader. Android allows a read only while one of the app's windows has focus. */
export function createClipboard(): Clipboard {
    const { getStringAsync } = nativePackages.loadClipboard();
    const nativeModule = loadInstantWindowModule();
    return {
        async readText() {
            // expo-clipboard ignores the flag with which password managers mark a clip.
            if (!(await nativeModule.hasReadableClip())) {
                return null;
            }
            return (await getStringAsync()) || null;
        },
    };
}
