// Date tests need a UTC offset and daylight saving time, which a CI machine's zone lacks. Workers inherit this.
process.env.TZ = "Europe/Bratislava";

const moduleNameMapper = {
    "\\.css$": "<rootDir>/test/support/empty-stylesheet.js",
    "^@/assets/(.*)$": "<rootDir>/assets/$1",
    "^@/(.*)$": "<rootDir>/src/$1",
};

// Packages that publish only ES modules or untranspiled source.
const ES_MODULE_PACKAGES = ["double-metaphone", "@exodus/bytes", "@formatjs", "hunspell-reader", "@cspell"];
const REACT_NATIVE_PACKAGES = [
    "@?react-native",
    "@?expo",
    "@react-navigation",
    "nativewind",
    "react-error-boundary",
    "standard-navigation",
    "gifted-charts-core",
    "reanimated-color-picker",
    "marked",
    "github-slugger",
];

module.exports = {
    testTimeout: 60_000,
    projects: [
        {
            displayName: "logic",
            testEnvironment: "node",
            testMatch: ["<rootDir>/**/*.test.ts"],
            moduleNameMapper,
            transform: { "\\.[jt]s$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"] }] },
            transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join("|")})`],
        },
        {
            displayName: "app",
            preset: "jest-expo/android",
            testMatch: ["<rootDir>/**/*.test.tsx"],
            moduleNameMapper,
            setupFilesAfterEnv: [
                "<rootDir>/test/support/set-up-cleanup.ts",
                "<rootDir>/test/support/set-up-native-mocks.ts",
                "<rootDir>/test/support/set-up-text-decoding.ts",
            ],
            transformIgnorePatterns: [
                `node_modules/(?!${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join("|")})`,
                "node_modules/react-native-(reanimated|worklets)/plugin/",
            ],
        },
    ],
};
