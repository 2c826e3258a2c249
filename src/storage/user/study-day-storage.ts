import type { Database } from "@/storage/database";
import { toDateKey } from "@/utils/date";

/** Counts the local day of `finishedAt` for the streak. The caller holds the transaction that saves the activity. */
export async function recordStudyDay(user: Database, finishedAt: Date): Promise<void> {
    await user.runAsync("INSERT OR IGNORE INTO study_days (date) VALUES (?)", [toDateKey(finishedAt)]);
}

/** Lists the days with a finished activity as YYYY-MM-DD. */
export async function listStudyDays(user: Database): Promise<string[]> {
    const rows = await user.getAllAsync<{ date: string }>("SELECT date FROM study_days", []);
    return rows.map((row) => row.date);
}
