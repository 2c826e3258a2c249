import { DEFAULT_SETTINGS } from "@/models/settings";

import { saveTestEntry } from "../../test/support/save-test-entry";
import { loadHeadlessRuntime } from "../../test/support/test-device";
import { runBackgroundTasks } from "./run-background-tasks";

test.each(["backup", "notifications", "wallpaper"] as const)(
    "a failure of the %s task stops no other",
    async (task) => {
        const backup = { ...DEFAULT_SETTINGS.backup, provider: "drive" as const };
        const { services, databases, runtime } = await loadHeadlessRuntime({ backup });
        await saveTestEntry(databases.user, { lang: "sk", headword: "brblať", meanings: ["grumble"] });
        const finalCalls = {
            backup: jest.spyOn(runtime.settingsStore, "updateSettings"),
            notifications: jest.spyOn(services.notifications, "replaceSchedule"),
            wallpaper: jest.spyOn(services.wallpaper, "setContent"),
        };
        finalCalls[task].mockRejectedValue(new Error(`${task} failed`));

        await expect(runBackgroundTasks(services)).rejects.toThrow(`${task} failed`);

        expect(Object.values(finalCalls).map((spy) => spy.mock.calls.length)).toEqual([1, 1, 1]);
        expect(services.cloudBackup.uploadCount).toBe(1);
    },
);
