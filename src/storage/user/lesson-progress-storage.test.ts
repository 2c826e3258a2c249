import { openTestDatabases } from "../../../test/support/test-databases";
import { getLessonScores, saveLessonCompletion } from "./lesson-progress-storage";
import { listStudyDays } from "./study-day-storage";

/** Completes one lesson with each of `scores` on consecutive days, and returns the user database. */
async function completeLesson(scores: number[]) {
    const { user } = await openTestDatabases();
    for (const [index, score] of scores.entries()) {
        await saveLessonCompletion(user, "articles", score, new Date(2026, 2, 18 + index));
    }
    return user;
}

test("keeps the best score of a lesson", async () => {
    expect(await getLessonScores(await completeLesson([50, 83, 17]))).toEqual(new Map([["articles", 83]]));
});

test("counts a repeated quiz for the streak even with a lower score", async () => {
    expect(await listStudyDays(await completeLesson([100, 0]))).toEqual(["2026-03-18", "2026-03-19"]);
});
