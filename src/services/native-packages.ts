/* eslint-disable @typescript-eslint/no-require-imports -- a static import would load the native module at once */

/** Loaders of the packages that bind to native code on import. A service calls its loader when it is created. */
export const nativePackages = {
    loadAsset: (): typeof import("expo-asset") => require("expo-asset"),
    loadAsyncStorage: (): typeof import("@react-native-async-storage/async-storage") =>
        require("@react-native-async-storage/async-storage"),
    loadBackgroundTask: (): typeof import("expo-background-task") => require("expo-background-task"),
    loadCamera: (): typeof import("expo-camera") => require("expo-camera"),
    loadClipboard: (): typeof import("expo-clipboard") => require("expo-clipboard"),
    loadConstants: (): typeof import("expo-constants") => require("expo-constants"),
    loadCrypto: (): typeof import("expo-crypto") => require("expo-crypto"),
    loadDateTimePicker: (): typeof import("@react-native-community/datetimepicker") =>
        require("@react-native-community/datetimepicker"),
    loadDocumentPicker: (): typeof import("expo-document-picker") => require("expo-document-picker"),
    loadFileSystem: (): typeof import("expo-file-system") => require("expo-file-system"),
    loadHaptics: (): typeof import("expo-haptics") => require("expo-haptics"),
    loadImageManipulator: (): typeof import("expo-image-manipulator") => require("expo-image-manipulator"),
    loadLegacyFileSystem: (): typeof import("expo-file-system/legacy") => require("expo-file-system/legacy"),
    loadLinking: (): typeof import("expo-linking") => require("expo-linking"),
    loadLocalization: (): typeof import("expo-localization") => require("expo-localization"),
    loadNetwork: (): typeof import("expo-network") => require("expo-network"),
    loadNotifications: (): typeof import("expo-notifications") => require("expo-notifications"),
    loadSharing: (): typeof import("expo-sharing") => require("expo-sharing"),
    loadSplashScreen: (): typeof import("expo-splash-screen") => require("expo-splash-screen"),
    loadSqlite: (): typeof import("expo-sqlite") => require("expo-sqlite"),
    loadTaskManager: (): typeof import("expo-task-manager") => require("expo-task-manager"),
};
