const path = require("node:path");

const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

const ROOT_DIRECTORY = path.resolve(__dirname, "..");

/** Creates the Metro configuration for `projectRoot`, the directory of the production or the dev entry point. */
function createMetroConfig(projectRoot) {
    const config = getDefaultConfig(projectRoot);
    // A module behind a named import is evaluated on first use. One that has side effects needs a bare import.
    config.transformer.getTransformOptions = async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true },
    });
    return withNativeWind(config, {
        input: path.join(ROOT_DIRECTORY, "global.css"),
        configPath: path.join(ROOT_DIRECTORY, "tailwind.config.ts"),
        inlineRem: 16,
        disableTypeScriptGeneration: true,
    });
}

module.exports = { createMetroConfig };
