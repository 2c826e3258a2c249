import type { QueryClient } from "@tanstack/react-query";

import { createQueryClient } from "@/context/query-client";
import { applyInterfaceLanguage } from "@/i18n/interface-language";
import type { Services } from "@/services/services";
import type { Databases } from "@/storage/database";
import { loadSettingsStore, type SettingsStore } from "@/storage/settings/settings-store";
import { migrateUserDatabase } from "@/storage/user/migrations";

/** The state that the main root, the Instant Window root and the background task share. */
export type Runtime = {
    services: Services;
    databases: Databases;
    settingsStore: SettingsStore;
    queryClient: QueryClient;
};

const runtimes = new WeakMap<Services, Promise<Runtime>>();

async function createRuntime(services: Services): Promise<Runtime> {
    // A start-up error is shown in the device's language.
    applyInterfaceLanguage("system", services.locale.getLanguageCodes());
    const settingsStore = await loadSettingsStore(services.keyValueStore);
    applyInterfaceLanguage(settingsStore.getSettings().interfaceLanguage, services.locale.getLanguageCodes());
    const databases = await services.openDatabases();
    await migrateUserDatabase(databases.user);
    return { services, databases, settingsStore, queryClient: createQueryClient() };
}

/** Returns the one runtime of `services`. After a failure, the next call starts again. */
export function loadRuntime(services: Services): Promise<Runtime> {
    const runtime =
        runtimes.get(services) ??
        createRuntime(services).catch((error: unknown) => {
            runtimes.delete(services);
            throw error;
        });
    runtimes.set(services, runtime);
    return runtime;
}
