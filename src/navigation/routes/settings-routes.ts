import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type SettingsRoutes = {
    DisplaySettings: undefined;
    TabOrder: undefined;
    NotificationSettings: undefined;
    SuggestionSettings: undefined;
    OcrSettings: undefined;
    WallpaperSettings: undefined;
    CustomWords: undefined;
    BackupSettings: undefined;
    About: undefined;
    Licenses: undefined;
};

export const SETTINGS_SCREENS: ScreenLoaders<SettingsRoutes> = {
    DisplaySettings: () => require("@/screens/more/DisplaySettingsScreen").default,
    TabOrder: () => require("@/screens/more/TabOrderScreen").default,
    NotificationSettings: () => require("@/screens/more/NotificationSettingsScreen").default,
    SuggestionSettings: () => require("@/screens/more/SuggestionSettingsScreen").default,
    OcrSettings: () => require("@/screens/more/OcrSettingsScreen").default,
    WallpaperSettings: () => require("@/screens/more/WallpaperSettingsScreen").default,
    CustomWords: () => require("@/screens/more/CustomWordsScreen").default,
    BackupSettings: () => require("@/screens/more/BackupSettingsScreen").default,
    About: () => require("@/screens/more/AboutScreen").default,
    Licenses: () => require("@/screens/more/LicensesScreen").default,
};
