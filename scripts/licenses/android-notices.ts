import fs from "node:fs";
import path from "node:path";

import { ML_KIT_TERMS_URL } from "@/models/credits";
import type { LicenseNotice } from "@/models/license-notice";

import { listNativeModules } from "../android/local-modules";
import { readNotice } from "./read-notice";
import { createStandardLicense, type License } from "./standard-license";

const DEPENDENCY_PATTERN = /^\s*(?:api|implementation|runtimeOnly)[\s(]+["']([\w.-]+):([\w.-]+)/gm;

/** A Gradle file states no license, so each Maven group is mapped here. */
function getGroupLicense(group: string): License {
    if (group.startsWith("androidx.")) {
        return createStandardLicense("Apache-2.0", "Copyright The Android Open Source Project");
    }
    if (group === "com.facebook.react") {
        return readNotice("node_modules/react-native");
    }
    if (group === "com.google.mlkit") {
        return { license: "ML Kit Terms of Service", text: `Copyright Google LLC\n\n${ML_KIT_TERMS_URL}` };
    }
    throw new Error(`Maven group "${group}" has no license in scripts/licenses/android-notices.ts`);
}

/** Returns a notice for each library that `gradleScript` adds to the app. Throws if a license is unknown. */
export function parseGradleNotices(gradleScript: string): LicenseNotice[] {
    return Array.from(gradleScript.matchAll(DEPENDENCY_PATTERN), ([, group, artifact]) => ({
        ...getGroupLicense(group),
        name: `${group}:${artifact}`,
    }));
}

/** Reads the notices of the Android libraries that the local modules declare. */
export function readAndroidNotices(): LicenseNotice[] {
    return listNativeModules().flatMap(({ directory }) =>
        parseGradleNotices(fs.readFileSync(path.join(directory, "build.gradle"), "utf8")),
    );
}
