import { useSyncTask } from "@/hooks/settings/use-sync-task";
import { useSetting } from "@/hooks/use-settings";
import { syncWallpaper } from "@/tasks/sync-wallpaper";

/** Keeps the live wallpaper's content current. After a failure it shows its earlier words until the next run. */
export default function WallpaperSync(): null {
    const inputKey = JSON.stringify(useSetting("wallpaper"));

    useSyncTask(syncWallpaper, inputKey, (error) => console.warn("syncWallpaper failed", error));
    return null;
}
