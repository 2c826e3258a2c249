import { screen, waitFor } from "@testing-library/react-native";

import { MAX_BACKUP_SIZE } from "@/models/backup-file";
import { DEFAULT_SETTINGS } from "@/models/settings";
import { readBackupData } from "@/storage/backup/export-storage";
import { restoreBackupData } from "@/storage/backup/restore-storage";
import { readSettings } from "@/storage/settings/settings-storage";

import { createSampleBackup } from "../../../dev/fakes/sample-backup";
import { mockAppState } from "../../../test/support/app-state";
import { importBackup } from "../../../test/support/backup-interactions";
import { pressButton, pressControl } from "../../../test/support/interactions";
import { renderApp } from "../../../test/support/render-app";
import { openSettingsScreen, renderSettingsScreen, selectOption } from "../../../test/support/settings-interactions";
import { createTestDevice } from "../../../test/support/test-device";

const setAppState = mockAppState();
const SETTINGS = { themeId: "sepia", bubble: true, backup: { provider: "drive", schedule: "daily" } };
const BACKUP_JSON = JSON.stringify({ ...createSampleBackup(3), settings: SETTINGS });

/** Opens the screen on a device with one row of each kind. */
async function renderScreen() {
    const { services, databases } = await renderSettingsScreen("Backup");
    await restoreBackupData(databases.user, createSampleBackup(1));
    return { services, user: databases.user };
}

test("an import shows the file's contents before it changes anything, and then what it changed", async () => {
    const { services, user } = await renderScreen();
    const backup = createSampleBackup(3);
    backup.userEntries[0].updatedAt = "2026-03-10T00:00:00.000Z";

    await importBackup(services, JSON.stringify(backup));
    expect(await screen.findByLabelText("Custom words, 3")).toBeOnTheScreen();
    expect((await readBackupData(user)).userEntries).toHaveLength(1);
    await pressButton("Restore");

    expect(await screen.findByLabelText("Custom words, 2 added, 1 updated")).toBeOnTheScreen();
});

test("each kind of invalid file gets its own message and changes nothing", async () => {
    const { services, user } = await renderScreen();
    const { favorites } = await readBackupData(user);
    const cases = [
        [BACKUP_JSON.replace('"version":1', '"version":2'), /is version 2, and this app reads version 1/],
        [BACKUP_JSON.slice(0, -1), /incomplete or damaged/],
        [BACKUP_JSON.replace('"score":50', '"score":"50"'), /invalid: gameScores\[0\]\.score/],
        ["", /file is empty/],
        ['{"books":[]}', /isn’t a Slovko backup/],
        [new Uint8Array(MAX_BACKUP_SIZE + 1), /File too large.*20 MB/],
    ] as const;

    for (const [content, expectedMessage] of cases) {
        await importBackup(services, content);
        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
        await pressButton("OK");
    }

    expect((await readBackupData(user)).favorites).toEqual(favorites);
});

test("a restore applies the settings, except those of the device", async () => {
    const { services } = await renderScreen();

    await importBackup(services, BACKUP_JSON);
    await pressButton("Restore");
    await screen.findByText("Your settings were restored.");

    const backup = { ...DEFAULT_SETTINGS.backup, schedule: "daily" };
    expect(await readSettings(services.keyValueStore)).toEqual({ ...DEFAULT_SETTINGS, themeId: "sepia", backup });
});

test("a restore leaves the settings unchanged when their switch is off", async () => {
    const { services } = await renderScreen();

    await importBackup(services, BACKUP_JSON);
    await pressControl("switch", "Restore settings too");
    await pressButton("Restore");
    await screen.findByText("Backup restored");

    expect(await readSettings(services.keyValueStore)).toEqual(DEFAULT_SETTINGS);
});

test("a failed restore shows an error and leaves the settings unchanged", async () => {
    const { services, user } = await renderScreen();
    await importBackup(services, BACKUP_JSON);
    jest.spyOn(user, "runAsync").mockRejectedValue(new Error("database or disk is full"));

    await pressButton("Restore");

    expect(await screen.findByText("The backup wasn’t restored. Nothing was changed.")).toBeOnTheScreen();
    expect(await readSettings(services.keyValueStore)).toEqual(DEFAULT_SETTINGS);
});

test("a backup to a directory can be restored after deleting all data", async () => {
    await renderScreen();
    await selectOption("Back up to", "A folder");
    await pressButton("Back up now");
    await screen.findByText("Last backup: Today, 10:00");
    await pressButton("Delete all data");
    await pressButton("Delete everything");
    await screen.findByText("Your data was deleted");

    await pressButton("Restore from the folder");
    await pressButton(/^Today, 10:00/);
    await pressButton("Restore");

    expect(await screen.findByLabelText("Favorites, 1 added")).toBeOnTheScreen();
});

test.each([
    ["restored", "Restore from the cloud", "Restore", 3],
    ["replaced", "Replace cloud backup", "Replace", 1],
])("cloud backups resume once another phone's backup is %s", async (_name, action, confirmation, expectedCount) => {
    const { services } = await renderScreen();
    services.cloudBackup.storedJson = BACKUP_JSON;
    await selectOption("Back up to", "Dropbox");
    await screen.findByText(/^The cloud holds a backup/);

    await pressButton(action);
    await pressButton(confirmation);

    await screen.findByText("Last backup: Today, 10:00", { includeHiddenElements: true });
    expect(JSON.parse(services.cloudBackup.storedJson!).favorites).toHaveLength(expectedCount);
});

test("the app registers the background task and makes a due backup when it resumes", async () => {
    const { services } = await renderScreen();
    await selectOption("Back up to", "Google Drive");
    await screen.findByText("Last backup: Today, 10:00");

    await setAppState("background");
    services.clock.setNow(new Date(2026, 2, 25, 8));
    await setAppState("active");

    expect(await screen.findByText("Last backup: Today, 08:00")).toBeOnTheScreen();
    expect(services.backgroundTask.isRegistered).toBe(true);
});

test("a build without a cloud service offers no cloud provider", async () => {
    await renderApp({ ...(await createTestDevice()).services, cloudBackup: null });
    await openSettingsScreen("Backup");

    await pressButton("Back up to, Off");

    expect(await screen.findByRole("radio", { name: "A folder" })).toBeOnTheScreen();
    expect(screen.getAllByRole("radio")).toHaveLength(2);
});

test("the Anki export shares the favorites with their meanings", async () => {
    const { services } = await renderScreen();

    await pressButton("Export favorites for Anki");

    await waitFor(() => expect(services.sharing.sharedFiles[0].content).toContain('"slovíčko 0000"\t"word, term'));
});

test("cancelling the confirmation deletes nothing", async () => {
    const { user } = await renderScreen();

    await pressButton("Delete all data");
    await pressButton("Cancel");

    expect((await readBackupData(user)).favorites).toHaveLength(1);
});
