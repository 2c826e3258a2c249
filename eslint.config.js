const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const jsdoc = require("eslint-plugin-jsdoc");
const globals = require("globals");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx"];
const TOOLING_IMPORTS = { regex: "^\\.[./]*/(dev|test|scripts)/", message: "Production code must not import tooling." };
const FRAMEWORK_IMPORTS = { regex: "^@?(react|expo)", message: "This layer must not import React or Expo." };

/** Forbids the files matched by `files` to import `layers`, which are directories of src/. */
function restrictImports(files, layers, extraPatterns = []) {
    const layerPatterns = layers.map((layer) => ({
        group: [`@/${layer}/*`],
        message: "Imports point one way: screens, components and hooks, storage and services, domain, models.",
    }));
    const patterns = [TOOLING_IMPORTS, ...layerPatterns, ...extraPatterns];
    return { files, ignores: TEST_FILES, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

const UI_LAYERS = ["screens", "components", "hooks", "context", "navigation"];

module.exports = defineConfig([
    { ignores: ["android/", "**/dist/", "**/.expo/", ".cache/", "coverage/", "playwright-report/", "test-results/"] },
    expoConfig,
    { rules: { curly: ["error", "all"], "no-nested-ternary": "error" } },
    { files: ["**/*.js"], languageOptions: { globals: globals.node } },
    {
        files: ["**/*.ts", "**/*.tsx"],
        ignores: [...TEST_FILES, "test/**", "e2e/**"],
        plugins: { jsdoc },
        rules: {
            "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
            "@typescript-eslint/no-explicit-any": "error",
            "jsdoc/require-jsdoc": ["error", { publicOnly: true, enableFixer: false }],
            "jsdoc/no-types": "error",
        },
    },
    {
        files: ["src/**"],
        rules: {
            "no-restricted-globals": ["error", "__DEV__", "window", "document", "Buffer"],
            "no-restricted-properties": [
                "error",
                ...["Segmenter", "RelativeTimeFormat", "ListFormat", "DisplayNames"].map((property) => ({
                    object: "Intl",
                    property,
                    message: "Hermes does not implement it.",
                })),
            ],
        },
    },
    // Screens are loaded through `getComponent`, which takes a synchronous require.
    { files: ["src/navigation/**"], rules: { "@typescript-eslint/no-require-imports": "off" } },
    restrictImports(["index.ts", "src/**", "modules/**"], []),
    restrictImports(["src/{components,hooks,context}/**"], ["screens"]),
    restrictImports(["src/{storage,services}/**"], UI_LAYERS),
    restrictImports(["src/domain/**"], [...UI_LAYERS, "storage", "services"], [FRAMEWORK_IMPORTS]),
    restrictImports(["src/{models,utils}/**"], [...UI_LAYERS, "storage", "services", "domain"], [FRAMEWORK_IMPORTS]),
]);
