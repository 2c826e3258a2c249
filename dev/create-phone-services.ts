import { createDeviceServices } from "@/services/create-device-services";
import type { Services } from "@/services/services";

import { createFakeCloudBackup } from "./fakes/fake-cloud-backup";
import { createFakeOnlineService } from "./fakes/fake-online-service";

/** Creates the device's services with a fake cloud provider and, unless an endpoint is set, a fake online service. */
export function createPhoneServices(): Services {
    const services = createDeviceServices();
    return { ...services, cloudBackup: createFakeCloudBackup(), online: services.online ?? createFakeOnlineService() };
}
