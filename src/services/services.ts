import type { Ads } from "@/services/ads";
import type { AppInfo } from "@/services/app-info";
import type { BackgroundTask } from "@/services/background-task";
import type { BackupDirectory } from "@/services/backup-directory";
import type { Bubble } from "@/services/bubble";
import type { Camera } from "@/services/camera";
import type { Clipboard } from "@/services/clipboard";
import type { CloudBackup } from "@/services/cloud-backup";
import type { FilePicker } from "@/services/file-picker";
import type { Haptics } from "@/services/haptics";
import type { InstantWindow } from "@/services/instant-window";
import type { Linking } from "@/services/linking";
import type { Network } from "@/services/network";
import type { Notifications } from "@/services/notifications";
import type { Ocr } from "@/services/ocr";
import type { OnlineService } from "@/services/online-service";
import type { Sharing } from "@/services/sharing";
import type { Speech } from "@/services/speech";
import type { TimePicker } from "@/services/time-picker";
import type { Wallpaper } from "@/services/wallpaper";
import type { Databases } from "@/storage/database";
import type { KeyValueStore } from "@/storage/settings/settings-storage";

/** Everything that the app needs from outside itself. Each entry point creates one instance. */
export type Services = {
    clock: { getNow(): Date };
    random: { createSeed(): number; createUuid(): string };
    locale: { getLanguageCodes(): string[] };
    splashScreen: { hide(): void };
    keyValueStore: KeyValueStore;
    /** Opens both databases. The caller migrates the user database and never closes either. */
    openDatabases(): Promise<Databases>;
    ads: Ads;
    appInfo: AppInfo;
    backgroundTask: BackgroundTask;
    backupDirectory: BackupDirectory;
    bubble: Bubble;
    camera: Camera;
    clipboard: Clipboard;
    /** Null in a build without a cloud provider, which then offers none. */
    cloudBackup: CloudBackup | null;
    filePicker: FilePicker;
    haptics: Haptics;
    instantWindow: InstantWindow;
    linking: Linking;
    network: Network;
    notifications: Notifications;
    ocr: Ocr;
    /** Null until an endpoint is configured. Online actions are hidden while it is. */
    online: OnlineService | null;
    sharing: Sharing;
    speech: Speech;
    timePicker: TimePicker;
    wallpaper: Wallpaper;
};
