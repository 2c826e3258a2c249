import { Platform } from "react-native";

import { startApp } from "@/start-app";

import { createPhoneServices } from "./create-phone-services";
import { startPreview } from "./preview/start-preview";

if (Platform.OS === "web") {
    startPreview();
} else {
    startApp(createPhoneServices());
}
