import { getStats } from "@/storage/stats/stats-storage";
import { recordWordView } from "@/storage/user/history-storage";
import { saveTestSession } from "@/storage/user/test-session-storage";

import { addEnglishFavorites } from "../../../test/support/study-words";
import { openTestDatabases } from "../../../test/support/test-databases";

const WEDNESDAY = new Date(2026, 2, 18, 10);

test("lookups are counted by local day over 30 days, with zero days filled in", async () => {
    const databases = await openTestDatabases();
    const viewTimes = [
        new Date(2026, 1, 16, 23, 55),
        new Date(2026, 1, 17, 0, 0),
        new Date(2026, 2, 17, 23, 55),
        new Date(2026, 2, 18, 0, 0),
        WEDNESDAY,
    ];
    for (const viewedAt of viewTimes) {
        await recordWordView(databases.user, { lang: "en", headword: "house" }, viewedAt);
    }

    const { lookupsPerDay } = await getStats(databases, WEDNESDAY);

    expect(lookupsPerDay.map(({ count }) => count)).toEqual([1, ...Array(27).fill(0), 1, 2]);
});

test("a week of favorites starts on Monday", async () => {
    const databases = await openTestDatabases();
    await addEnglishFavorites(databases, ["house"], new Date(2026, 2, 15, 23, 59));
    await addEnglishFavorites(databases, ["dog", "cat"], new Date(2026, 2, 16));

    const { favoritesPerWeek } = await getStats(databases, WEDNESDAY);

    expect(favoritesPerWeek.map(({ count }) => count)).toEqual([0, 0, 0, 0, 1, 2]);
});

test("the test average weighs every question of every multiple-choice test equally", async () => {
    const databases = await openTestDatabases();
    const sessions = [
        { kind: "mcq", total: 5, correct: 5, startedAt: "2026-03-01T10:00:00.000Z" },
        { kind: "mcq", total: 20, correct: 10, startedAt: "2026-03-02T10:00:00.000Z" },
        { kind: "flash", total: 50, correct: 0, startedAt: "2026-03-03T10:00:00.000Z" },
    ] as const;
    for (const session of sessions) {
        await saveTestSession(databases.user, { ...session, source: "important", types: [] }, WEDNESDAY);
    }

    expect((await getStats(databases, WEDNESDAY)).testAverage).toBe(60);
});
