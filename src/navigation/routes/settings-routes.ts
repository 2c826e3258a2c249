import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type SettingsRoutes = {
    DisplaySettings: undefined;
    NotificationSettings: undefined;
    WallpaperSettings: undefined;
    BackupSettings: undefined;
};

export const SETTINGS_SCREENS: ScreenLoaders<SettingsRoutes> = {
    DisplaySettings: () => require("@/screens/more/DisplaySettingsScreen").default,
    NotificationSettings: () => require("@/screens/more/NotificationSettingsScreen").default,
    WallpaperSettings: () => require("@/screens/more/WallpaperSettingsScreen").default,
    BackupSettings: () => require("@/screens/more/BackupSettingsScreen").default,
};
