import { listNotificationDates } from "@/domain/word-of-day/notification-dates";
import { toDateKey } from "@/utils/date";

test.each([
    ["2026-03-18T07:59:59", "2026-03-18T08:00"],
    ["2026-03-18T08:00:00", "2026-03-19T08:00"],
    ["2026-12-31T23:00:00", "2027-01-01T08:00"],
])("at %s the first date is %s", (now, expectedDate) => {
    expect(listNotificationDates(new Date(now), "08:00")[0]).toEqual(new Date(expectedDate));
});

test.each(["2026-03-07T10:00", "2026-10-10T10:00"])(
    "from %s, across the daylight saving dates, 30 distinct days have the same local time",
    (now) => {
        const dates = listNotificationDates(new Date(now), "23:45");

        expect(new Set(dates.map(toDateKey)).size).toBe(30);
        expect(new Set(dates.map((date) => `${date.getHours()}:${date.getMinutes()}`))).toEqual(new Set(["23:45"]));
    },
);
