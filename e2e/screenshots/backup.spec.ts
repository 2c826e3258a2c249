import { createSampleBackup } from "../../dev/fakes/sample-backup";
import { clickTab } from "../support/controls";
import { setDatabaseMode } from "../support/database-failures";
import { configureFake } from "../support/fake-services";
import { pickFile } from "../support/pick-file";
import { defineScenario } from "../support/screenshot-scenario";

const BACKUP_JSON = JSON.stringify({ ...createSampleBackup(12), settings: {} });
const EMPTY_JSON = JSON.stringify(createSampleBackup(0));
const UNSUPPORTED_JSON = JSON.stringify({ version: 2, favorites: [] });

defineScenario("backup", async ({ page, strings: { backup, common, settings }, openApp, captureScreenshot }) => {
    const clickLastButton = (name: string) => page.getByRole("button", { name }).last().click();

    async function selectProvider(name: string, expectedMessage: string) {
        await clickLastButton(backup.automatic.provider);
        await page.getByRole("radio", { name }).click();
        await page.getByText(expectedMessage).evaluate((element) => element.scrollIntoView({ block: "end" }));
    }

    await openApp({ path: "/?sample=typical" });
    await clickTab(page, common.tabs.More);
    await clickLastButton(settings.backup.title);
    await captureScreenshot("backup-off");
    await selectProvider(backup.automatic.providers.directory, backup.status.messages.succeeded);
    await captureScreenshot("backup");

    await clickLastButton(backup.restore.fromDirectory);
    await captureScreenshot("backup-files");
    await clickLastButton(common.days.today);
    await page.getByText(backup.restore.previewTitle).waitFor();
    await captureScreenshot("backup-preview");
    await clickLastButton(common.actions.cancel);

    await pickFile(page, backup.restore.fromFile, "backup.json", BACKUP_JSON);
    await page.getByRole("switch", { name: backup.restore.includeSettings }).click();
    await captureScreenshot("backup-preview-full");
    await setDatabaseMode(page, "pending");
    await clickLastButton(backup.restore.confirm);
    await captureScreenshot("backup-restoring");
    await setDatabaseMode(page, "failing");
    await page.getByText(backup.restore.failed).waitFor();
    await captureScreenshot("backup-restore-error");
    await setDatabaseMode(page, "normal");
    await clickLastButton(backup.restore.confirm);
    await page.getByText(backup.restore.reportTitle).waitFor();
    await captureScreenshot("backup-report");
    await clickLastButton(common.actions.done);

    await pickFile(page, backup.restore.fromFile, "backup.json", EMPTY_JSON);
    await captureScreenshot("backup-preview-empty");
    await clickLastButton(backup.restore.confirm);
    await page.getByText(backup.restore.noChanges).waitFor();
    await captureScreenshot("backup-report-empty");
    await clickLastButton(common.actions.done);

    await pickFile(page, backup.restore.fromFile, "backup.json", UNSUPPORTED_JSON);
    await captureScreenshot("backup-rejected");
    await clickLastButton(common.actions.ok);
    await clickLastButton(backup.deletion.label);
    await captureScreenshot("backup-delete");
    await clickLastButton(common.actions.cancel);

    await configureFake(page, "cloudBackup", { storedJson: UNSUPPORTED_JSON });
    await selectProvider(backup.automatic.providers.drive, backup.status.messages.conflict);
    await captureScreenshot("backup-conflict");
    await configureFake(page, "backupDirectory", { shouldFail: true });
    await selectProvider(backup.automatic.providers.directory, backup.status.messages.directoryFailed);
    await captureScreenshot("backup-failed");
    await configureFake(page, "network", { isConnected: false });
    await selectProvider(backup.automatic.providers.dropbox, backup.status.messages.offline);
    await captureScreenshot("backup-offline");
});
