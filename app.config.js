const { version } = require("./package.json");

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

module.exports = {
    expo: {
        name: variant.name,
        slug: "slovko",
        scheme: "slovko",
        version,
        platforms: ["android"],
        userInterfaceStyle: "automatic",
        android: {
            package: variant.packageName,
            versionCode: 1,
            predictiveBackGestureEnabled: false,
            blockedPermissions: [
                "android.permission.RECORD_AUDIO",
                "android.permission.READ_EXTERNAL_STORAGE",
                "android.permission.WRITE_EXTERNAL_STORAGE",
            ],
        },
        plugins: [["expo-camera", { recordAudioAndroid: false, barcodeScannerEnabled: false }]],
        experiments: { reactCompiler: true },
    },
};
