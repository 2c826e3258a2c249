import type { Settings } from "@/models/settings";
import { type KeyValueStore, readSettings, writeSettings } from "@/storage/settings/settings-storage";
import { createSerialQueue } from "@/utils/serial-queue";

export type SettingsStore = {
    getSettings(): Settings;
    /** Applies `patch` at once. If the write fails, rolls back that patch alone and rejects. */
    updateSettings(patch: Partial<Settings>): Promise<void>;
    /** Returns the function that unsubscribes `listener`. */
    subscribe(listener: () => void): () => void;
};

/** Loads the settings into an observable store that writes changes in order. */
export async function loadSettingsStore(keyValueStore: KeyValueStore): Promise<SettingsStore> {
    let storedSettings = await readSettings(keyValueStore);
    let visibleSettings = storedSettings;
    const enqueueWrite = createSerialQueue();
    const pendingPatches: Partial<Settings>[] = [];
    const listeners = new Set<() => void>();

    function publishSettings(): void {
        visibleSettings = Object.assign({}, storedSettings, ...pendingPatches);
        listeners.forEach((listener) => listener());
    }

    async function writeNextPatch(): Promise<void> {
        const nextSettings = { ...storedSettings, ...pendingPatches[0] };
        try {
            await writeSettings(keyValueStore, nextSettings);
            storedSettings = nextSettings;
        } finally {
            pendingPatches.shift();
            publishSettings();
        }
    }

    return {
        getSettings: () => visibleSettings,
        updateSettings(patch) {
            pendingPatches.push(patch);
            publishSettings();
            return enqueueWrite(keyValueStore, writeNextPatch);
        },
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
