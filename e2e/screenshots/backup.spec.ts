import { createSampleBackup } from "../../dev/fakes/sample-backup";
import { setDatabaseMode } from "../support/database-failures";
import { pickFile } from "../support/pick-file";
import { defineScenario } from "../support/screenshot-scenario";

const BACKUP_JSON = JSON.stringify({ ...createSampleBackup(12), settings: {} });
const EMPTY_JSON = JSON.stringify(createSampleBackup(0));
const UNSUPPORTED_JSON = JSON.stringify({ version: 2, favorites: [] });

defineScenario("backup", async ({ page, strings: { backup, common, settings }, openApp, captureScreenshot }) => {
    const clickButton = (name: string) => page.getByRole("button", { name }).last().click();

    async function selectProvider(name: string, expectedMessage: string) {
        await clickButton(backup.automatic.provider);
        await page.getByRole("radio", { name }).click();
        await page.getByText(expectedMessage).evaluate((element) => element.scrollIntoView({ block: "end" }));
    }

    await openApp({ path: "/?sample=typical" });
    await page.getByRole("tab", { name: common.tabs.More }).click();
    await clickButton(settings.backup.title);
    await captureScreenshot("backup-off");
    await selectProvider(backup.automatic.providers.directory, backup.status.messages.succeeded);
    await captureScreenshot("backup");

    await clickButton(backup.restore.fromDirectory);
    await captureScreenshot("backup-files");
    await clickButton(common.days.today);
    await page.getByText(backup.restore.previewTitle).waitFor();
    await captureScreenshot("backup-preview");
    await clickButton(common.actions.cancel);

    await pickFile(page, backup.restore.fromFile, "backup.json", BACKUP_JSON);
    await page.getByRole("switch", { name: backup.restore.includeSettings }).click();
    await captureScreenshot("backup-preview-full");
    await setDatabaseMode(page, "pending");
    await clickButton(backup.restore.confirm);
    await captureScreenshot("backup-restoring");
    await setDatabaseMode(page, "failing");
    await page.getByText(backup.restore.failed).waitFor();
    await captureScreenshot("backup-restore-error");
    await setDatabaseMode(page, "normal");
    await clickButton(backup.restore.confirm);
    await page.getByText(backup.restore.reportTitle).waitFor();
    await captureScreenshot("backup-report");
    await clickButton(common.actions.done);

    await pickFile(page, backup.restore.fromFile, "backup.json", EMPTY_JSON);
    await captureScreenshot("backup-preview-empty");
    await clickButton(backup.restore.confirm);
    await page.getByText(backup.restore.noChanges).waitFor();
    await captureScreenshot("backup-report-empty");
    await clickButton(common.actions.done);

    await pickFile(page, backup.restore.fromFile, "backup.json", UNSUPPORTED_JSON);
    await captureScreenshot("backup-rejected");
    await clickButton(common.actions.ok);
    await clickButton(backup.deletion.label);
    await captureScreenshot("backup-delete");
    await clickButton(common.actions.cancel);

    await page.evaluate(`fakeServices.cloudBackup.storedJson = ${JSON.stringify(UNSUPPORTED_JSON)}`);
    await selectProvider(backup.automatic.providers.drive, backup.status.messages.conflict);
    await captureScreenshot("backup-conflict");
    await page.evaluate("fakeServices.backupDirectory.shouldFail = true");
    await selectProvider(backup.automatic.providers.directory, backup.status.messages.directoryFailed);
    await captureScreenshot("backup-failed");
    await page.evaluate("fakeServices.network.isConnected = false");
    await selectProvider(backup.automatic.providers.dropbox, backup.status.messages.offline);
    await captureScreenshot("backup-offline");
});
