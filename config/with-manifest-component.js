const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** Creates a manifest element. Each key of `attributes` receives the "android:" prefix. */
function createElement(attributes, children = {}) {
    return { $: AndroidConfig.Manifest.prefixAndroidKeys(attributes), ...children };
}

/** Declares `element` under <application> as a `tagName`, replacing an earlier declaration of the same class. */
function withManifestComponent(config, tagName, element) {
    return withAndroidManifest(config, (manifestConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
        const otherElements = (application[tagName] ?? []).filter(
            ({ $ }) => $["android:name"] !== element.$["android:name"],
        );
        application[tagName] = [...otherElements, element];
        return manifestConfig;
    });
}

module.exports = { createElement, withManifestComponent };
