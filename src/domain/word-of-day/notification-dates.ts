const SCHEDULED_DAY_COUNT = 30;

/** Android may deliver an inexact alarm this long after its time. */
const DELIVERY_WINDOW_MS = 60 * 60_000;

/** Local calendar fields keep the wall-clock time across a daylight saving change. */
function createLocalDate(now: Date, dayOffset: number, time: string): Date {
    const [hours, minutes] = time.split(":").map(Number);
    return new Date(now.getFullYear(), now.getMonth(), now.getDate() + dayOffset, hours, minutes);
}

function getNextDayOffset(now: Date, time: string): number {
    return createLocalDate(now, 0, time) > now ? 0 : 1;
}

/** Lists the next 30 instants after `now` at which the local time is `time` (HH:mm). */
export function listNotificationDates(now: Date, time: string): Date[] {
    const firstOffset = getNextDayOffset(now, time);
    return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => createLocalDate(now, firstOffset + index, time));
}

/** Tests whether the most recent notification for `time` (HH:mm) may still be waiting for delivery at `now`. */
export function isInDeliveryWindow(now: Date, time: string): boolean {
    const previousDate = createLocalDate(now, getNextDayOffset(now, time) - 1, time);
    return now.getTime() - previousDate.getTime() < DELIVERY_WINDOW_MS;
}
