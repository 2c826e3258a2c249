import { type BackupSettings, isBackupDue } from "./backup-schedule";

const LAST_TIME = new Date(2026, 0, 31, 22);
const SETTINGS: BackupSettings = {
    provider: "drive",
    schedule: "monthly",
    directoryUri: null,
    lastAt: LAST_TIME.toISOString(),
    lastStatus: "succeeded",
};

test.each([
    ["daily", new Date(2026, 1, 1)],
    ["weekly", new Date(2026, 1, 7)],
    ["monthly", new Date(2026, 1, 28)],
] as const)("a %s backup becomes due at local midnight", (schedule, dueTime) => {
    expect(isBackupDue({ ...SETTINGS, schedule }, new Date(dueTime.getTime() - 1))).toBe(false);
    expect(isBackupDue({ ...SETTINGS, schedule }, dueTime)).toBe(true);
});

test("a failed attempt is due again within the interval", () => {
    expect(isBackupDue({ ...SETTINGS, lastStatus: "failed" }, LAST_TIME)).toBe(true);
});

test("a last backup in the future does not suspend the schedule", () => {
    expect(isBackupDue(SETTINGS, new Date(2025, 0))).toBe(true);
});

test("nothing is due without a provider", () => {
    expect(isBackupDue({ ...SETTINGS, provider: "none", lastAt: null }, LAST_TIME)).toBe(false);
});
