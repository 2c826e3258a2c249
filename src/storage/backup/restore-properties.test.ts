import * as fc from "fast-check";

import { parseBackup } from "@/domain/backup/backup-parsing";
import { serializeBackup } from "@/domain/backup/backup-serialization";
import { BACKUP_SECTIONS, type BackupData } from "@/models/backup-rows";
import { DEFAULT_SETTINGS } from "@/models/settings";

import { createSampleBackup } from "../../../dev/fakes/sample-backup";
import { backupArbitrary } from "../../../test/support/backup-arbitraries";
import { createRestoredDatabase } from "../../../test/support/restored-database";
import { readBackupData } from "./export-storage";
import { restoreBackupData } from "./restore-storage";

const OPTIONS = { seed: 1, numRuns: 30 };

async function mergeBackups(...backups: BackupData[]) {
    return readBackupData(await createRestoredDatabase(...backups));
}

function toRowSets(data: BackupData) {
    return BACKUP_SECTIONS.map((section) => new Set<unknown>(data[section]));
}

test("exporting and then importing reproduces the data", async () => {
    const property = fc.asyncProperty(backupArbitrary, async (backup) => {
        const file = serializeBackup(await mergeBackups(backup), {
            createdAt: new Date(0),
            settings: DEFAULT_SETTINGS,
        });

        expect(toRowSets(await mergeBackups(parseBackup(file.content)))).toEqual(toRowSets(backup));
    });
    await fc.assert(property, OPTIONS);
});

test("importing twice equals importing once", async () => {
    const property = fc.asyncProperty(backupArbitrary, backupArbitrary, async (storedData, backup) => {
        const user = await createRestoredDatabase(storedData, backup);
        const expectedData = await readBackupData(user);

        expect(await restoreBackupData(user, backup)).toEqual([]);
        expect(await readBackupData(user)).toEqual(expectedData);
    });
    await fc.assert(property, OPTIONS);
});

test.each([
    ["userEntries", "updatedAt", { meanings: ["outdated"] }],
    ["userQuotes", "updatedAt", { text: "outdated" }],
    ["cardSchedules", "reviewedAt", { reviewCount: 999 }],
    ["favorites", "addedAt", { sentence: null }],
] as const)("in %s the newer %s wins in either order", async (section, timestampField, olderFields) => {
    const property = fc.asyncProperty(backupArbitrary, fc.integer({ min: 1 }), async (newerBackup, ageMs) => {
        const newerRows: Record<string, unknown>[] = newerBackup[section];
        const olderRows = newerRows.map((row) => {
            const timestamp = new Date(Date.parse(String(row[timestampField])) - ageMs).toISOString();
            return { ...row, ...olderFields, [timestampField]: timestamp };
        });
        const olderBackup = { ...createSampleBackup(0), [section]: olderRows };

        expect((await mergeBackups(olderBackup, newerBackup))[section]).toEqual(newerRows);
        expect((await mergeBackups(newerBackup, olderBackup))[section]).toEqual(newerRows);
    });
    await fc.assert(property, OPTIONS);
});
