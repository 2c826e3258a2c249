const path = require("node:path");

const { createMetroConfig } = require("../config/create-metro-config");

const config = createMetroConfig(__dirname);
// By default only workspace packages are watched, and src/ belongs to the workspace root.
config.watchFolders = [...config.watchFolders, path.resolve(__dirname, "../src"), path.resolve(__dirname, "../assets")];
// expo-sqlite runs as WebAssembly in the browser preview.
config.resolver.assetExts.push("wasm");

module.exports = config;
