import { addDays } from "date-fns/addDays";
import { startOfDay } from "date-fns/startOfDay";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

/** `end` is exclusive. */
export type Period = { start: Date; end: Date };

const DAYS_PER_WEEK = 7;

function listPeriods(lastStart: Date, periodCount: number, dayCount: number): Period[] {
    return Array.from({ length: periodCount }, (_, index) => {
        const start = addDays(lastStart, (index + 1 - periodCount) * dayCount);
        return { start, end: addDays(start, dayCount) };
    });
}

/** Lists the last `count` local calendar days, ending with the day of `now`. */
export function listRecentDays(now: Date, count: number): Period[] {
    return listPeriods(startOfDay(now), count, 1);
}

/** Lists the last `count` weeks from Monday to Sunday, ending with the week of `now`. */
export function listRecentWeeks(now: Date, count: number): Period[] {
    return listPeriods(startOfISOWeek(now), count, DAYS_PER_WEEK);
}
