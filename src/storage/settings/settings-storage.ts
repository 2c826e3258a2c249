import { DEFAULT_SETTINGS, type Settings, settingsSchema } from "@/models/settings";

export const SETTINGS_KEY = "settings";

/** The subset of AsyncStorage that settings use. */
export type KeyValueStore = {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
};

/** The stored value is not a JSON object. It stays untouched until the user agrees to replace it. */
export class CorruptSettingsError extends Error {}

/** Reads the settings. Only a missing value gives the defaults; an unreadable one rejects. */
export async function readSettings(store: KeyValueStore): Promise<Settings> {
    const json = await store.getItem(SETTINGS_KEY);
    if (json === null) {
        return DEFAULT_SETTINGS;
    }
    try {
        return settingsSchema.parse(JSON.parse(json));
    } catch (cause) {
        throw new CorruptSettingsError(`The value of key "${SETTINGS_KEY}" is not a JSON object`, { cause });
    }
}

/** Replaces the stored settings. */
export function writeSettings(store: KeyValueStore, settings: Settings): Promise<void> {
    return store.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
