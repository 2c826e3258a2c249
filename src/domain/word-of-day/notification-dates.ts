const SCHEDULED_DAY_COUNT = 30;

/** Local calendar fields keep the wall-clock time across a daylight saving change. */
function createLocalDate(now: Date, dayOffset: number, time: string): Date {
    const [hours, minutes] = time.split(":").map(Number);
    return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hours, minutes);
}

/** Lists the next 30 instants after `now` at which the local time is `time` (HH:mm). */
export function listNotificationDates(now: Date, time: string): Date[] {
    const firstOffset = createLocalDate(now, 0, time) > now ? 0 : 1;
    return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => createLocalDate(now, firstOffset + index, time));
}
