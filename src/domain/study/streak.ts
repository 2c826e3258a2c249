import { subDays } from "date-fns/subDays";

import { toDateKey } from "@/utils/date";

/** Counts the consecutive `studyDays` that end today, or yesterday while today is still open. */
export function calculateStreak(studyDays: string[], now: Date): number {
    const dateKeys = new Set(studyDays);
    const lastDay = dateKeys.has(toDateKey(now)) ? now : subDays(now, 1);
    let dayCount = 0;
    while (dateKeys.has(toDateKey(subDays(lastDay, dayCount)))) {
        dayCount += 1;
    }
    return dayCount;
}
