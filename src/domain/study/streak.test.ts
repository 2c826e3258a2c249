import { calculateStreak } from "@/domain/study/streak";

const NOW = new Date(2026, 2, 2, 0, 30);

test.each([
    ["no study day", [], 0],
    ["today only", ["2026-03-02"], 1],
    ["days across a month boundary", ["2026-02-28", "2026-03-01", "2026-03-02"], 3],
    ["days until yesterday", ["2026-02-28", "2026-03-01"], 2],
    ["a missed yesterday", ["2026-02-27", "2026-02-28"], 0],
    ["a gap before today", ["2026-02-28", "2026-03-02"], 1],
    ["a future day", ["2026-03-03"], 0],
])("the streak with %s", (_description, studyDays, expected) => {
    expect(calculateStreak(studyDays, NOW)).toBe(expected);
});
