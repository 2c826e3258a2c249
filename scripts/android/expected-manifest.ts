import type { ElementPattern } from "./manifest-pattern";

// Permissions that libraries declare, such as POST_NOTIFICATIONS, are merged later by Gradle.
const DECLARED_PERMISSIONS = [
    "CAMERA",
    "FOREGROUND_SERVICE",
    "FOREGROUND_SERVICE_SPECIAL_USE",
    "RECEIVE_BOOT_COMPLETED",
    "SYSTEM_ALERT_WINDOW",
];
const BLOCKED_PERMISSIONS = ["READ_EXTERNAL_STORAGE", "RECORD_AUDIO", "WRITE_EXTERNAL_STORAGE"];
const DEFAULT_CATEGORY = { name: "android.intent.category.DEFAULT" };

export const EXPECTED_MANIFEST: ElementPattern = {
    "uses-permission": [
        ...DECLARED_PERMISSIONS.map((name) => ({ name: `android.permission.${name}`, "tools:node": null })),
        ...BLOCKED_PERMISSIONS.map((name) => ({ name: `android.permission.${name}`, "tools:node": "remove" })),
    ],
    "uses-feature": [{ name: "android.hardware.camera", required: "false" }],
    queries: [{ intent: [{ action: [{ name: "android.intent.action.TTS_SERVICE" }] }] }],
};

export const EXPECTED_APPLICATION: ElementPattern = {
    enableOnBackInvokedCallback: "false",
    activity: [
        {
            name: ".MainActivity",
            launchMode: "singleTask",
            "intent-filter": [
                {
                    action: [{ name: "android.intent.action.VIEW" }],
                    category: [DEFAULT_CATEGORY],
                    data: [{ scheme: "slovko" }],
                },
            ],
        },
        {
            name: "app.slovko.instantwindow.InstantWindowActivity",
            exported: "true",
            launchMode: "singleTask",
            taskAffinity: "",
            excludeFromRecents: "true",
            screenOrientation: null,
            theme: "@style/Theme.App.InstantWindow",
            "intent-filter": ["PROCESS_TEXT", "SEND"].map((action) => ({
                action: [{ name: `android.intent.action.${action}` }],
                category: [DEFAULT_CATEGORY],
                data: [{ mimeType: "text/plain" }],
            })),
        },
    ],
    service: [
        {
            name: "app.slovko.floatingbubble.BubbleService",
            exported: "false",
            foregroundServiceType: "specialUse",
            property: [{ name: "android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE" }],
        },
        {
            name: "app.slovko.livewallpaper.WordWallpaperService",
            exported: "true",
            permission: "android.permission.BIND_WALLPAPER",
            "intent-filter": [{ action: [{ name: "android.service.wallpaper.WallpaperService" }] }],
            "meta-data": [{ name: "android.service.wallpaper", resource: "@xml/live_wallpaper" }],
        },
    ],
    receiver: [
        {
            name: "app.slovko.floatingbubble.RestartReceiver",
            exported: "false",
            "intent-filter": [
                {
                    action: [
                        { name: "android.intent.action.BOOT_COMPLETED" },
                        { name: "android.intent.action.MY_PACKAGE_REPLACED" },
                    ],
                },
            ],
        },
    ],
};
