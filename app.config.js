const path = require("node:path");

const { version } = require("./package.json");

const BRAND_COLOR = "#126bc2";
const VARIANTS = {
    development: { name: "Slovko (Dev)", packageName: "app.slovko.dev" },
    preview: { name: "Slovko (Preview)", packageName: "app.slovko.preview" },
    production: { name: "Slovko", packageName: "app.slovko" },
};

const variantName = process.env.APP_VARIANT || "production";
const variant = VARIANTS[variantName];
if (!variant) {
    throw new Error(`APP_VARIANT must be one of ${Object.keys(VARIANTS).join(", ")}; received "${variantName}"`);
}

// dev/ re-exports this config, and relative paths would resolve under it.
function resolvePath(relativePath) {
    return path.join(__dirname, relativePath);
}

module.exports = {
    expo: {
        name: variant.name,
        slug: "slovko",
        scheme: "slovko",
        version,
        platforms: ["android"],
        orientation: "portrait",
        icon: resolvePath("assets/icons/icon.png"),
        primaryColor: BRAND_COLOR,
        userInterfaceStyle: "automatic",
        android: {
            package: variant.packageName,
            versionCode: 2,
            adaptiveIcon: {
                backgroundColor: BRAND_COLOR,
                foregroundImage: resolvePath("assets/icons/adaptive-icon.png"),
                monochromeImage: resolvePath("assets/icons/adaptive-icon.png"),
            },
            predictiveBackGestureEnabled: false,
            blockedPermissions: [
                "android.permission.RECORD_AUDIO",
                "android.permission.READ_EXTERNAL_STORAGE",
                "android.permission.WRITE_EXTERNAL_STORAGE",
                "com.google.android.c2dm.permission.RECEIVE",
            ],
        },
        plugins: [
            ["expo-build-properties", { android: { minSdkVersion: 29 } }],
            ["expo-camera", { recordAudioAndroid: false, barcodeScannerEnabled: false }],
            ["expo-notifications", { icon: resolvePath("assets/icons/notification-icon.png"), color: BRAND_COLOR }],
            [
                "expo-splash-screen",
                { image: resolvePath("assets/icons/splash-icon.png"), imageWidth: 144, backgroundColor: BRAND_COLOR },
            ],
            resolvePath("config/with-accent-color.js"),
            resolvePath("modules/ad-banner/app.plugin.js"),
            resolvePath("modules/floating-bubble/app.plugin.js"),
            resolvePath("modules/instant-window/app.plugin.js"),
            resolvePath("modules/live-wallpaper/app.plugin.js"),
            resolvePath("modules/speech/app.plugin.js"),
            resolvePath("modules/text-recognition/app.plugin.js"),
        ],
        experiments: { reactCompiler: true },
    },
};
