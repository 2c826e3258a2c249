import { loadRuntime } from "@/context/runtime";
import { DEFAULT_SETTINGS, type Settings } from "@/models/settings";
import { writeSettings } from "@/storage/settings/settings-storage";

import { createFakeServices } from "../../dev/fakes/create-fake-services";
import { openTestDatabases } from "./test-databases";

/** Creates a freshly installed device: the real dictionary, an empty user database and fake services. */
export async function createTestDevice(settings?: Partial<Settings>) {
    const databases = await openTestDatabases();
    const services = createFakeServices(databases);
    if (settings) {
        await writeSettings(services.keyValueStore, { ...DEFAULT_SETTINGS, ...settings });
    }
    return { databases, services };
}

/** Loads the runtime of a fresh device with `settings` without rendering, as a headless start does. */
export async function loadHeadlessRuntime(settings?: Partial<Settings>) {
    const device = await createTestDevice(settings);
    return { ...device, runtime: await loadRuntime(device.services) };
}
