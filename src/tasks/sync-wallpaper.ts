import type { Runtime } from "@/context/runtime";
import type { WallpaperContent } from "@/services/wallpaper";
import { listWallpaperWords } from "@/storage/words/wallpaper-word-storage";
import { getContrastingColor } from "@/styles/contrast";
import { createSyncTask } from "@/tasks/create-sync-task";

async function createContent({ services, databases, settingsStore }: Runtime): Promise<WallpaperContent> {
    const { fontSize, bg, intervalMin, sourceList } = settingsStore.getSettings().wallpaper;
    const { words } = await listWallpaperWords(databases, sourceList, services.clock.getNow());
    return { words, fontSize, backgroundColor: bg, textColor: getContrastingColor(bg), intervalMinutes: intervalMin };
}

/** Copies the wallpaper's settings and words to the native side, which draws them without JavaScript. */
export const syncWallpaper = createSyncTask(createContent, ({ services }, content) =>
    services.wallpaper.setContent(content),
);
