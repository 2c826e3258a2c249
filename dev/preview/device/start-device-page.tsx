import { registerRootComponent } from "expo";

import type { FakeServices } from "../../fakes/create-fake-services";
import { connectBrowserBackButton } from "./browser-back-button";
import DevicePage from "./DevicePage";
import { createFakeControls } from "./fake-controls";

/** Starts the device simulator, which hosts both of the app's roots. */
export function startDevicePage(services: FakeServices): void {
    // The browser's SQLite locks its files, so a simulated restart reuses the connections.
    const databases = services.openDatabases();
    services.openDatabases = () => databases;
    const controls = createFakeControls(services);
    connectBrowserBackButton();
    registerRootComponent(() => <DevicePage services={services} controls={controls} />);
}
