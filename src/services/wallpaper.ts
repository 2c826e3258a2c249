import { requireNativeModule } from "expo";

/** Everything that the wallpaper draws. It runs without JavaScript, so it keeps its own copy of the words. */
export type WallpaperContent = {
    /** Shown in order, one for each interval. An empty list shows the wallpaper's built-in word. */
    words: { headword: string; meaning: string }[];
    /** The headword's size in sp. The meaning is drawn at 55% of it. */
    fontSize: number;
    /** Both colors are #rrggbb. */
    backgroundColor: string;
    textColor: string;
    intervalMinutes: number;
};

export type Wallpaper = {
    setContent(content: WallpaperContent): Promise<void>;
    /** Opens the system's confirmation screen. Resolves to false when the device has no live wallpapers. */
    openPicker(): Promise<boolean>;
    /** Reports whether this app provides the current wallpaper. */
    isActive(): Promise<boolean>;
};

type LiveWallpaperModule = Omit<Wallpaper, "setContent"> & { setContent(json: string): Promise<void> };

/** Creates the service of modules/live-wallpaper. */
export function createWallpaper(): Wallpaper {
    const nativeModule = requireNativeModule<LiveWallpaperModule>("LiveWallpaper");
    return {
        setContent: (content) => nativeModule.setContent(JSON.stringify(content)),
        openPicker: () => nativeModule.openPicker(),
        isActive: () => nativeModule.isActive(),
    };
}
