import type { QuizProgress } from "@/models/circle-level";
import type { Difficulty } from "@/models/level";
import type { Database } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";
import { writeTestSession } from "@/storage/user/test-session-storage";

export type LevelCompletion = { levelNumber: number; difficulty: Difficulty; starCount: number; startedAt: Date };

/** Lists the completed levels of the circle quiz in ascending order. */
export function listQuizProgress(user: Database): Promise<QuizProgress[]> {
    return user.getAllAsync(
        "SELECT level AS levelNumber, best_stars AS bestStars FROM quiz_progress ORDER BY level",
        [],
    );
}

/** Saves a completed level, keeping its best stars, and records it as a session. */
export function saveLevelCompletion(user: Database, completion: LevelCompletion, finishedAt: Date): Promise<void> {
    const { levelNumber, difficulty, starCount, startedAt } = completion;
    return runInTransaction(user, async () => {
        await user.runAsync(
            `INSERT INTO quiz_progress (level, best_stars) VALUES (?, ?)
             ON CONFLICT (level) DO UPDATE SET best_stars = max(best_stars, excluded.best_stars)`,
            [levelNumber, starCount],
        );
        await writeTestSession(
            user,
            { kind: "circle", source: difficulty, types: [], total: 1, correct: 1, startedAt: startedAt.toISOString() },
            finishedAt,
        );
    });
}
