import { add } from "date-fns/add";
import { startOfDay } from "date-fns/startOfDay";
import { z } from "zod";

import type { Settings } from "@/models/settings";

const INTERVALS = { daily: { days: 1 }, weekly: { weeks: 1 }, monthly: { months: 1 } };

const statusSchema = z
    .enum(["pending", "succeeded", "noData", "offline", "conflict", "directoryFailed", "failed"])
    .catch("pending");

/** `conflict` means that the cloud holds a backup whose data this device may lack. */
export type BackupStatus = z.infer<typeof statusSchema>;
export type BackupSettings = Settings["backup"];

/** Returns the result of the latest automatic backup, or "pending" before the first. */
export function getBackupStatus({ lastStatus }: BackupSettings): BackupStatus {
    return statusSchema.parse(lastStatus);
}

/** Returns whether a scheduled run at `now` backs up. Intervals count local calendar days. */
export function isBackupDue(settings: BackupSettings, now: Date): boolean {
    const { provider, schedule, lastAt } = settings;
    if (provider === "none") {
        return false;
    }
    if (lastAt === null || getBackupStatus(settings) !== "succeeded") {
        return true;
    }
    // A `lastAt` in the future comes from a wrong clock, and must not suspend backups until then.
    return now < new Date(lastAt) || now >= startOfDay(add(lastAt, INTERVALS[schedule]));
}
