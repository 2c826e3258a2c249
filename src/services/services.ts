import type { Databases } from "@/storage/database";
import type { KeyValueStore } from "@/storage/settings/settings-storage";

/** Everything that the app needs from outside itself. Each entry point creates one instance. */
export type Services = {
    clock: { getNow(): Date };
    random: { createSeed(): number; createUuid(): string };
    locale: { getLanguageCodes(): string[] };
    splashScreen: { hide(): void };
    keyValueStore: KeyValueStore;
    /** Opens both databases. The caller migrates the user database and never closes either. */
    openDatabases(): Promise<Databases>;
};
