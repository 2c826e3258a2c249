import assert from "node:assert/strict";
import { copyFile, mkdir, symlink, writeFile } from "node:fs/promises";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import { PROJECT_DIRECTORY } from "../support/paths";
import { EXPECTED_APPLICATION, EXPECTED_MANIFEST } from "./expected-manifest";
import { hasKotlinClass, listNativeModules } from "./local-modules";
import { findMismatches } from "./manifest-pattern";
import { runExpo } from "./run-expo";

// Prebuild replaces android/ and may edit package.json, so it runs in a project that only refers to this one.
async function generateProject(outputDirectory: string): Promise<void> {
    const configPath = JSON.stringify(path.join(PROJECT_DIRECTORY, "app.config.js"));
    await mkdir(outputDirectory);
    await copyFile(path.join(PROJECT_DIRECTORY, "package.json"), path.join(outputDirectory, "package.json"));
    await symlink(path.join(PROJECT_DIRECTORY, "node_modules"), path.join(outputDirectory, "node_modules"), "junction");
    await writeFile(path.join(outputDirectory, "app.config.js"), `module.exports = require(${configPath});\n`);
    runExpo("cli", ["prebuild", outputDirectory, "--platform", "android", "--no-install"]);
}

async function checkInstantWindowTheme(appDirectory: string): Promise<void> {
    const stylesPath = path.join(appDirectory, "src/main/res/values/styles.xml");
    const styles = await AndroidConfig.Resources.readResourcesXMLAsync({ path: stylesPath });
    const theme = AndroidConfig.Styles.getStylesGroupAsObject(styles, { name: "Theme.App.InstantWindow" });
    assert(theme?.["android:windowIsTranslucent"] === "true", "Theme.App.InstantWindow is not translucent");
}

/** Generates the native project in `outputDirectory` and checks what the config plugins added to it. */
export async function checkPrebuild(outputDirectory: string): Promise<void> {
    await generateProject(outputDirectory);
    const appDirectory = path.join(outputDirectory, "android/app");
    const manifestPath = path.join(appDirectory, "src/main/AndroidManifest.xml");
    const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(document);

    const mismatches = [
        ...findMismatches(document.manifest, EXPECTED_MANIFEST),
        ...findMismatches(application, EXPECTED_APPLICATION),
    ];
    assert(mismatches.length === 0, `AndroidManifest.xml is incomplete:\n${mismatches.join("\n")}`);

    const { activity = [], service = [], receiver = [] } = application;
    const configChanges = new Set(activity.map(({ $ }) => $["android:configChanges"]));
    assert(
        configChanges.size === 1,
        `The activities differ in android:configChanges: ${[...configChanges].join(", ")}`,
    );

    const gradleDirectories = [appDirectory, ...listNativeModules().map(({ directory }) => directory)];
    const components = [...activity, ...service, ...receiver];
    for (const { $ } of components) {
        const className = $["android:name"].replace(/^\./, "app.slovko.");
        const isDeclared = gradleDirectories.some((directory) => hasKotlinClass(directory, className));
        assert(isDeclared, `No Kotlin source declares the manifest component ${className}`);
    }

    await checkInstantWindowTheme(appDirectory);
    console.log(`Prebuild: ${components.length} components with their intent filters and permissions`);
}
