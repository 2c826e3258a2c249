import { getLearnOverview } from "@/storage/study/learn-overview-storage";
import { saveTestSession } from "@/storage/user/test-session-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

const NOW = new Date(2026, 2, 18, 10);

test("finished tests give the streak and the last score", async () => {
    const databases = await openTestDatabases();
    for (const [day, correct] of [
        [16, 5],
        [17, 3],
    ]) {
        const finishedAt = new Date(2026, 2, day, 20);
        const session = { source: "all", types: [], total: 5, correct, startedAt: finishedAt.toISOString() };
        await saveTestSession(databases.user, { kind: "mcq", ...session }, finishedAt);
    }

    expect(await getLearnOverview(databases, NOW)).toMatchObject({
        streakDayCount: 2,
        hasStudiedToday: false,
        lastTestScore: 60,
    });
});

test("the progress of the other activities comes from their tables", async () => {
    const databases = await openTestDatabases();
    await databases.user.execAsync(`
        INSERT INTO quiz_progress VALUES (1, 3), (2, 1);
        INSERT INTO lesson_progress
        VALUES ('articles', 80, '2026-03-01T10:00:00.000Z'), ('removed-lesson', 50, '2026-03-01T10:00:00.000Z');
        INSERT INTO user_quotes VALUES ('id', 'Keep going.', NULL, '2026-03-01T10:00:00.000Z');
        INSERT INTO game_scores
        VALUES (1, 4, 340, 90, '2026-03-01T10:00:00.000Z'), (2, 5, 50, 100, '2026-03-02T10:00:00.000Z');`);

    expect(await getLearnOverview(databases, NOW)).toMatchObject({
        highestCompletedLevel: 2,
        starCount: 4,
        lessonCount: 30,
        completedLessonCount: 1,
        userQuoteCount: 1,
        bestGridScore: 340,
    });
});
