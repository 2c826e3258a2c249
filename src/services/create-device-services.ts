import { createAds } from "@/services/ads";
import { readAppInfo } from "@/services/app-info";
import { createBackgroundTask } from "@/services/background-task";
import { createBackupDirectory } from "@/services/backup-directory";
import { createBubble } from "@/services/bubble";
import { createCamera } from "@/services/camera";
import { createClipboard } from "@/services/clipboard";
import { createCoreServices } from "@/services/create-core-services";
import { createFilePicker } from "@/services/file-picker";
import { createHaptics } from "@/services/haptics";
import { createInstantWindow } from "@/services/instant-window";
import { createLinking } from "@/services/linking";
import { createNetwork } from "@/services/network";
import { createNotifications } from "@/services/notifications";
import { createOcr } from "@/services/ocr";
import { createOnlineService } from "@/services/online-service";
import { openDatabases } from "@/services/open-databases";
import type { Services } from "@/services/services";
import { createSharing } from "@/services/sharing";
import { createSpeech } from "@/services/speech";
import { createSplashScreen } from "@/services/splash-screen";
import { createTimePicker } from "@/services/time-picker";
import { createWallpaper } from "@/services/wallpaper";

/** Creates the services of a release build. */
export function createDeviceServices(): Services {
    const clipboard = createClipboard();
    return {
        ...createCoreServices(),
        openDatabases,
        ads: createAds(),
        appInfo: readAppInfo(),
        backgroundTask: createBackgroundTask(),
        backupDirectory: createBackupDirectory(),
        bubble: createBubble(),
        camera: createCamera(),
        clipboard,
        cloudBackup: null,
        filePicker: createFilePicker(),
        haptics: createHaptics(),
        instantWindow: createInstantWindow(clipboard),
        linking: createLinking(),
        network: createNetwork(),
        notifications: createNotifications(),
        ocr: createOcr(),
        online: createOnlineService(process.env.EXPO_PUBLIC_ONLINE_ENDPOINT),
        sharing: createSharing(),
        speech: createSpeech(),
        splashScreen: createSplashScreen(),
        timePicker: createTimePicker(),
        wallpaper: createWallpaper(),
    };
}
