import type { Database } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";
import { recordStudyDay } from "@/storage/user/study-day-storage";

/** Returns the best score of each completed lesson by lesson id. */
export async function getLessonScores(user: Database): Promise<Map<string, number>> {
    const rows = await user.getAllAsync<{ lessonId: string; bestScore: number }>(
        "SELECT lesson_id AS lessonId, best_score AS bestScore FROM lesson_progress",
        [],
    );
    return new Map(rows.map(({ lessonId, bestScore }) => [lessonId, bestScore]));
}

/** Saves a finished quiz with `score` from 0 to 100, keeping the best one, and counts it for the streak. */
export function saveLessonCompletion(user: Database, lessonId: string, score: number, finishedAt: Date): Promise<void> {
    return runInTransaction(user, async () => {
        await user.runAsync(
            `INSERT INTO lesson_progress (lesson_id, best_score, completed_at) VALUES (?, ?, ?)
             ON CONFLICT (lesson_id) DO UPDATE SET best_score = max(best_score, excluded.best_score)`,
            [lessonId, score, finishedAt.toISOString()],
        );
        await recordStudyDay(user, finishedAt);
    });
}
