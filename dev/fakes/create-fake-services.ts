import type { Services } from "@/services/services";
import type { Databases } from "@/storage/database";

import { createFakeAds, type FakeAds } from "./fake-ads";
import { createFakeBackgroundTask, type FakeBackgroundTask } from "./fake-background-task";
import { createFakeBackupDirectory, type FakeBackupDirectory } from "./fake-backup-directory";
import { createFakeBubble, type FakeBubble } from "./fake-bubble";
import { createFakeCamera, type FakeCamera } from "./fake-camera";
import { createFakeClipboard, type FakeClipboard } from "./fake-clipboard";
import { createFakeCloudBackup, type FakeCloudBackup } from "./fake-cloud-backup";
import { createFakeCoreServices, type FakeCoreServices } from "./fake-core-services";
import { createFakeFilePicker, type FakeFilePicker } from "./fake-file-picker";
import { createFakeHaptics, type FakeHaptics } from "./fake-haptics";
import { createFakeInstantWindow, type FakeInstantWindow } from "./fake-instant-window";
import { createFakeLinking, type FakeLinking } from "./fake-linking";
import { createFakeNetwork, type FakeNetwork } from "./fake-network";
import { createFakeNotifications, type FakeNotifications } from "./fake-notifications";
import { createFakeOcr, type FakeOcr } from "./fake-ocr";
import { createFakeOnlineService, type FakeOnlineService } from "./fake-online-service";
import { createFakeSharing, type FakeSharing } from "./fake-sharing";
import { createFakeSpeech, type FakeSpeech } from "./fake-speech";
import { createFakeTimePicker, type FakeTimePicker } from "./fake-time-picker";
import { createFakeWallpaper, type FakeWallpaper } from "./fake-wallpaper";

/** `Services` whose members also expose mutable controls and records of their calls. */
export type FakeServices = Pick<Services, "appInfo" | "openDatabases"> &
    FakeCoreServices & {
        ads: FakeAds;
        backgroundTask: FakeBackgroundTask;
        backupDirectory: FakeBackupDirectory;
        bubble: FakeBubble;
        camera: FakeCamera;
        clipboard: FakeClipboard;
        cloudBackup: FakeCloudBackup;
        filePicker: FakeFilePicker;
        haptics: FakeHaptics;
        instantWindow: FakeInstantWindow;
        linking: FakeLinking;
        network: FakeNetwork;
        notifications: FakeNotifications;
        ocr: FakeOcr;
        online: FakeOnlineService;
        sharing: FakeSharing;
        speech: FakeSpeech;
        timePicker: FakeTimePicker;
        wallpaper: FakeWallpaper;
    };

/** Creates in-memory services around `databases`. They need neither a DOM nor Node. */
export function createFakeServices(databases: Databases): FakeServices {
    return { ...createFakePlatformServices(), openDatabases: async () => databases };
}

/** Creates every fake but the databases. */
export function createFakePlatformServices(): Omit<FakeServices, "openDatabases"> {
    const appInfo = { version: "1.0.0", scheme: "slovko" };
    const clipboard = createFakeClipboard();
    const linking = createFakeLinking(appInfo.scheme);
    return {
        ...createFakeCoreServices(),
        appInfo,
        ads: createFakeAds(),
        backgroundTask: createFakeBackgroundTask(),
        backupDirectory: createFakeBackupDirectory(),
        bubble: createFakeBubble(),
        camera: createFakeCamera(),
        clipboard,
        cloudBackup: createFakeCloudBackup(),
        filePicker: createFakeFilePicker(),
        haptics: createFakeHaptics(),
        instantWindow: createFakeInstantWindow(clipboard, linking),
        linking,
        network: createFakeNetwork(),
        notifications: createFakeNotifications(),
        ocr: createFakeOcr(),
        online: createFakeOnlineService(),
        sharing: createFakeSharing(),
        speech: createFakeSpeech(),
        timePicker: createFakeTimePicker(),
        wallpaper: createFakeWallpaper(),
    };
}
