import fs from "node:fs";
import path from "node:path";

import { DATA_CREDITS } from "@/models/credits";
import type { LicenseNotice } from "@/models/license-notice";
import { groupBy } from "@/utils/collections";

import { PROJECT_DIRECTORY } from "../support/paths";
import { readAndroidNotices } from "./android-notices";
import { readNotice } from "./read-notice";
import { listRuntimePackages } from "./runtime-packages";

/** Joins hard-wrapped lines, which would wrap a second time on a narrow screen. */
function unwrapParagraphs(text: string): string {
    const paragraphs = text.trim().split(/\n\s*\n/);
    return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, " ")).join("\n\n");
}

/** Two versions of one package can differ in their license or copyright. */
function mergeVersions(notices: LicenseNotice[]): LicenseNotice {
    return {
        name: notices[0].name,
        license: [...new Set(notices.map(({ license }) => license))].join(" AND "),
        text: [...new Set(notices.map(({ text }) => unwrapParagraphs(text)))].join("\n\n"),
    };
}

/** Reads one notice for each runtime package, data package and Android library, sorted by name. */
export function collectNotices(): LicenseNotice[] {
    const dataDirectories = DATA_CREDITS.map(({ packageName }) => `node_modules/${packageName}`);
    // An optional dependency may not be installed.
    const runtimeDirectories = listRuntimePackages().filter((directory) =>
        fs.existsSync(path.join(PROJECT_DIRECTORY, directory)),
    );
    const notices = [...[...runtimeDirectories, ...dataDirectories].map(readNotice), ...readAndroidNotices()];
    const groups = groupBy(notices, ({ name }) => name);
    return Array.from(groups.values(), mergeVersions).sort((left, right) => left.name.localeCompare(right.name, "en"));
}
