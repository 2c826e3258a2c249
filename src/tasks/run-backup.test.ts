import { millisecondsInDay } from "date-fns/constants";

import { loadRuntime } from "@/context/runtime";
import { parseBackup } from "@/domain/backup/backup-parsing";
import { DEFAULT_SETTINGS } from "@/models/settings";
import { deleteAllUserData } from "@/storage/backup/deletion-storage";
import { recordRestoredBackup } from "@/storage/backup/series-storage";
import { recordWordView } from "@/storage/user/history-storage";
import { recordWordOfDay } from "@/storage/user/word-of-day-storage";

import { createSampleBackup } from "../../dev/fakes/sample-backup";
import { loadHeadlessRuntime } from "../../test/support/test-device";
import { runBackup, runScheduledBackup } from "./run-backup";

const DIRECTORY_URI = "content://documents/Backups";
const HOUSE = { lang: "en", headword: "house" } as const;
const OTHER_BACKUP = JSON.stringify(createSampleBackup(3));

// `runBackup` logs the cause of each failure that these tests inject.
beforeEach(() => {
    jest.spyOn(console, "info").mockImplementation();
});

/** Creates a device with a daily schedule and one lookup. */
async function createDevice(provider: "directory" | "drive") {
    const backup = { ...DEFAULT_SETTINGS.backup, provider, schedule: "daily" as const, directoryUri: DIRECTORY_URI };
    const { runtime, services, databases } = await loadHeadlessRuntime({ backup });
    const lookUpWord = () => recordWordView(databases.user, HOUSE, services.clock.getNow());
    await lookUpWord();
    return {
        ...services,
        runtime,
        user: databases.user,
        lookUpWord,
        deleteData: () => deleteAllUserData(databases.user, services.keyValueStore),
        getStatus: () => runtime.settingsStore.getSettings().backup,
        async runDays(dayCount: number) {
            for (let day = 0; day < dayCount; day++) {
                services.clock.advanceTime(millisecondsInDay);
                await runScheduledBackup(runtime);
            }
        },
    };
}

describe("a directory", () => {
    test("keeps the latest five backups", async () => {
        const device = await createDevice("directory");

        await device.runDays(7);

        const days = [...device.backupDirectory.files.values()].map((json) =>
            new Date(parseBackup(json).createdAt).getDate(),
        );
        expect(days).toEqual([21, 22, 23, 24, 25]);
    });

    test.each([
        ["another app's file", "backup.json"],
        ["a manual export", "slovko-backup-2020-01-01-120000.json"],
        ["another phone's backup", "slovko-backup-2020-01-01-120000-abcdef12.json"],
        ["a renamed backup", "slovko-backup-2020-01-01-120000-00000001 keep.json"],
    ])("never loses %s to rotation", async (_description, name) => {
        const device = await createDevice("directory");
        device.backupDirectory.files.set(`${DIRECTORY_URI}/${name}`, OTHER_BACKUP);

        await device.runDays(7);

        expect(device.backupDirectory.files.get(`${DIRECTORY_URI}/${name}`)).toBe(OTHER_BACKUP);
    });

    test("keeps the backups from before all data was deleted", async () => {
        const device = await createDevice("directory");
        await device.runDays(5);
        const earlierFiles = [...device.backupDirectory.files];

        await device.deleteData();
        await device.lookUpWord();
        await device.runDays(7);

        expect([...device.backupDirectory.files].slice(0, -5)).toEqual(earlierFiles);
    });

    test("keeps the new backup after the clock was set back", async () => {
        const device = await createDevice("directory");
        await device.runDays(5);
        device.clock.setNow(new Date(2001, 0));

        await device.runDays(1);

        expect([...device.backupDirectory.files.keys()].at(-1)).toContain("2001-01-02");
    });

    test("gets its backup at the next run after a failure", async () => {
        const device = await createDevice("directory");
        device.backupDirectory.shouldFail = true;
        await runScheduledBackup(device.runtime);
        expect(device.getStatus()).toMatchObject({ lastAt: null, lastStatus: "directoryFailed" });

        device.backupDirectory.shouldFail = false;
        await runScheduledBackup(device.runtime);

        expect(device.getStatus()).toMatchObject({
            lastAt: device.clock.getNow().toISOString(),
            lastStatus: "succeeded",
        });
    });

    test("gets no backup of a phone that has only words of the day", async () => {
        const device = await createDevice("directory");
        await device.deleteData();
        await recordWordOfDay(device.user, "2026-03-18", HOUSE);

        expect(await runBackup(device.runtime)).toBe("noData");
        expect(device.backupDirectory.files.size).toBe(0);
    });

    test("gets no backup of a database that cannot be read", async () => {
        const device = await createDevice("directory");
        jest.spyOn(device.user, "getAllAsync").mockRejectedValueOnce(new Error("disk I/O error"));

        expect(await runBackup(device.runtime)).toBe("failed");
        expect(device.backupDirectory.files.size).toBe(0);
    });
});

describe("the cloud", () => {
    test("gets one upload from overlapping runs, and another when the next is due", async () => {
        const device = await createDevice("drive");

        await Promise.all([runScheduledBackup(device.runtime), runScheduledBackup(device.runtime)]);
        await device.runDays(1);

        expect(device.cloudBackup.uploadCount).toBe(2);
    });

    test.each([
        ["another phone", OTHER_BACKUP],
        ["a later release", '{"version":2,"favorites":[]}'],
    ])("keeps a backup of %s", async (_description, json) => {
        const device = await createDevice("drive");
        device.cloudBackup.storedJson = json;

        expect(await runBackup(device.runtime)).toBe("conflict");
        expect(device.cloudBackup.storedJson).toBe(json);
    });

    test("keeps the backup from before all data was deleted, even one that was once restored", async () => {
        const device = await createDevice("drive");
        await device.runDays(1);
        const earlierJson = device.cloudBackup.storedJson!;
        await recordRestoredBackup(device.keyValueStore, parseBackup(earlierJson));

        await device.deleteData();
        await device.lookUpWord();
        await device.runDays(1);

        expect(device.cloudBackup.storedJson).toBe(earlierJson);
    });

    test("is not overwritten after a failed download", async () => {
        const device = await createDevice("drive");
        jest.spyOn(device.cloudBackup, "download").mockRejectedValue(new Error("timeout"));

        expect(await runBackup(device.runtime)).toBe("failed");
        expect(device.cloudBackup.uploadCount).toBe(0);
    });

    test("reports an offline device", async () => {
        const device = await createDevice("drive");
        device.network.isConnected = false;

        expect(await runBackup(device.runtime)).toBe("offline");
    });

    test("reports no success in a build without a cloud service", async () => {
        const { runtime } = await createDevice("drive");

        expect(await runBackup(await loadRuntime({ ...runtime.services, cloudBackup: null }))).toBe("failed");
    });
});

test("nothing is deleted when the earlier backups cannot be protected", async () => {
    const device = await createDevice("directory");
    device.keyValueStore.shouldFailWrites = true;

    await expect(device.deleteData()).rejects.toThrow("keyValueStore.setItem");

    expect(await device.user.getAllAsync("SELECT headword FROM history", [])).toEqual([{ headword: "house" }]);
});
