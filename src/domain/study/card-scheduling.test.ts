import { scheduleReview } from "@/domain/study/card-scheduling";

const NOW = new Date("2026-03-18T10:00:00Z");
const FIRST_SCHEDULE = scheduleReview(null, true, NOW);
const SECOND_SCHEDULE = scheduleReview(FIRST_SCHEDULE, true, new Date(FIRST_SCHEDULE.dueAt));

test("an unknown new word is due the next day", () => {
    expect(scheduleReview(null, false, NOW).dueAt).toBe("2026-03-19T10:00:00.000Z");
});

test("the interval grows with each successful review", () => {
    expect(FIRST_SCHEDULE.scheduledDays).toBeGreaterThan(1);
    expect(SECOND_SCHEDULE.scheduledDays).toBeGreaterThan(FIRST_SCHEDULE.scheduledDays);
});

test("a forgotten word counts a lapse and gets a shorter interval", () => {
    const schedule = scheduleReview(SECOND_SCHEDULE, false, new Date(SECOND_SCHEDULE.dueAt));

    expect(schedule).toMatchObject({ isKnown: false, lapseCount: 1, reviewCount: 3 });
    expect(schedule.scheduledDays).toBeLessThan(SECOND_SCHEDULE.scheduledDays);
});

test("a word can be rated after the clock was set back", () => {
    const earlierTime = new Date("2026-03-10T10:00:00Z");

    expect(Date.parse(scheduleReview(FIRST_SCHEDULE, true, earlierTime).dueAt)).toBeGreaterThan(earlierTime.getTime());
});
