import type { Wallpaper, WallpaperContent } from "@/services/wallpaper";

export type FakeWallpaper = Wallpaper & { content: WallpaperContent | null; isSupported: boolean; isApplied: boolean };

/** Creates a wallpaper that the user applies as soon as the picker opens. */
export function createFakeWallpaper(): FakeWallpaper {
    const fake: FakeWallpaper = {
        content: null,
        isSupported: true,
        isApplied: false,
        async setContent(content) {
            fake.content = content;
        },
        async openPicker() {
            fake.isApplied = fake.isSupported;
            return fake.isSupported;
        },
        isActive: async () => fake.isApplied,
    };
    return fake;
}
