import { registerRootComponent } from "expo";
import { InteractionManager } from "react-native";

import App from "@/App";

import type { FakeServices } from "../fakes/create-fake-services";
import { createPreviewServices } from "./create-preview-services";
import { connectDatabaseControl } from "./database-control";
import { startDevicePage } from "./device/start-device-page";
import { insertSampleData, SAMPLE_SIZES } from "./sample-data";

const INTERACTION_DEADLINE_MS = 16;

function connectSampleData(services: FakeServices): void {
    const sizeName = new URLSearchParams(location.search).get("sample");
    if (sizeName !== "typical" && sizeName !== "heavy") {
        return;
    }
    const { openDatabases } = services;
    services.openDatabases = async () => {
        const databases = await openDatabases();
        await insertSampleData(databases, SAMPLE_SIZES[sizeName], services.clock.getNow());
        return databases;
    };
}

/** Starts the app in a browser. The globals `fakeServices` and `databaseControl` serve the console and browser tests. */
export function startPreview(): void {
    // Without a deadline, react-native-web renders list rows in idle callbacks, which a busy Chromium may never run.
    InteractionManager.setDeadline(INTERACTION_DEADLINE_MS);
    const services = createPreviewServices();
    connectSampleData(services);
    Object.assign(globalThis, { fakeServices: services, databaseControl: connectDatabaseControl(services) });
    // A query parameter, because a static export has no fallback for other paths.
    if (new URLSearchParams(location.search).get("page") === "device") {
        startDevicePage(services);
        return;
    }
    registerRootComponent(() => <App services={services} />);
}
