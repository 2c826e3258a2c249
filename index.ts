import { createDeviceServices } from "@/services/create-device-services";
import { startApp } from "@/start-app";

startApp(createDeviceServices());
