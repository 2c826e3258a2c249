import type { BackupData } from "@/models/backup-rows";

import { createSampleBackup } from "../../dev/fakes/sample-backup";
import { clickButton, clickTab } from "./controls";
import { pickFile } from "./pick-file";
import type { Scenario } from "./screenshot-scenario";

/** Imports a backup that holds only `rows`, and ends on the More tab. */
export async function restoreRows({ page, strings }: Scenario, rows: Partial<BackupData>) {
    const { backup, common, settings } = strings;
    await clickTab(page, common.tabs.More);
    await clickButton(page, settings.backup.title);
    await pickFile(page, backup.restore.fromFile, "backup.json", JSON.stringify({ ...createSampleBackup(0), ...rows }));
    await clickButton(page, backup.restore.confirm);
    await clickButton(page, common.actions.done);
    await clickButton(page, common.actions.back);
}
