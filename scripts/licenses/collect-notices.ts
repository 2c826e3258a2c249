import { DATA_CREDITS } from "@/models/credits";
import type { LicenseNotice } from "@/models/license-notice";
import { groupBy } from "@/utils/collections";

import packageJson from "../../package.json";
import { readNotice } from "./read-notice";

/** Reads the licenses of the app's direct dependencies and data packages. Packages with the same text share a notice. */
export function collectNotices(): LicenseNotice[] {
    const packageNames = [
        ...Object.keys(packageJson.dependencies),
        ...DATA_CREDITS.map(({ packageName }) => packageName),
    ];
    const groups = groupBy(packageNames.sort().map(readNotice), (notice) => notice.text);
    return Array.from(groups.values(), (group) => ({
        ...group[0],
        packageNames: group.flatMap((notice) => notice.packageNames),
    }));
}
