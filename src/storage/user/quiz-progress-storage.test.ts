import { openTestDatabases } from "../../../test/support/test-databases";
import { listQuizProgress, saveLevelCompletion } from "./quiz-progress-storage";
import { listStudyDays } from "./study-day-storage";

/** Completes level 1 once for each of `starCounts`, and returns the user database. */
async function completeFirstLevel(starCounts: number[]) {
    const { user } = await openTestDatabases();
    for (const [index, starCount] of starCounts.entries()) {
        const startedAt = new Date(2026, 2, 18, 10, index);
        await saveLevelCompletion(user, { levelNumber: 1, difficulty: "A1", starCount, startedAt }, startedAt);
    }
    return user;
}

test("keeps the best stars of a level", async () => {
    expect(await listQuizProgress(await completeFirstLevel([2, 3, 1]))).toEqual([{ levelNumber: 1, bestStars: 3 }]);
});

test("records each completion as a circle session", async () => {
    const user = await completeFirstLevel([2, 3]);

    expect(await user.getAllAsync("SELECT kind FROM test_sessions", [])).toEqual([
        { kind: "circle" },
        { kind: "circle" },
    ]);
});

test("counts a completed level for the streak", async () => {
    expect(await listStudyDays(await completeFirstLevel([1]))).toEqual(["2026-03-18"]);
});
