import { loadRuntime } from "@/context/runtime";
import { DEFAULT_SETTINGS, type Settings } from "@/models/settings";
import { writeSettings } from "@/storage/settings/settings-storage";

import { createFakeServices } from "../../dev/fakes/create-fake-services";
import { openTestDatabases } from "./test-databases";

/** Loads the runtime of a fresh device with `settings` without rendering, as a headless start does. */
export async function loadHeadlessRuntime(settings: Partial<Settings> = {}) {
    const databases = await openTestDatabases();
    const services = createFakeServices(databases);
    await writeSettings(services.keyValueStore, { ...DEFAULT_SETTINGS, ...settings });
    return { databases, services, runtime: await loadRuntime(services) };
}
