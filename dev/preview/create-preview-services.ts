import packageJson from "../../package.json";
import { createFakePlatformServices, type FakeServices } from "../fakes/create-fake-services";
import { connectBrowserCamera } from "./browser-camera";
import { connectBrowserCoreServices } from "./browser-core-services";
import { persistDeviceState } from "./browser-device-state";
import { connectBrowserFiles } from "./browser-files";
import { pickBrowserTime } from "./browser-time-picker";
import { openBrowserDatabases } from "./open-browser-databases";

/** Creates the fakes of the browser preview, backed by the browser wherever it has an equivalent. */
export function createPreviewServices(): FakeServices {
    const services: FakeServices = { ...createFakePlatformServices(), openDatabases: openBrowserDatabases };
    services.appInfo.version = packageJson.version;
    services.timePicker.pickTime = pickBrowserTime;
    connectBrowserCoreServices(services);
    connectBrowserFiles(services);
    connectBrowserCamera(services);
    persistDeviceState(services);
    return services;
}
