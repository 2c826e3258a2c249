import type { TestSession } from "@/models/test-session";
import type { Database } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";
import { recordStudyDay } from "@/storage/user/study-day-storage";

export type TestResult = Omit<TestSession, "kind" | "types">;

/**
 * Writes `session`, replacing one with the same `kind` and `startedAt`, and records the study day of `finishedAt`.
 * The caller holds the transaction.
 */
export async function writeTestSession(user: Database, session: TestSession, finishedAt: Date): Promise<void> {
    const { kind, source, types, total, correct, startedAt } = session;
    await user.runAsync(
        `INSERT OR REPLACE INTO test_sessions (kind, source, types, total, correct, started_at)
         VALUES (?, ?, ?, ?, ?, ?)`,
        [kind, source, JSON.stringify(types), total, correct, startedAt],
    );
    await recordStudyDay(user, finishedAt);
}

/** Runs `writeTestSession` in a transaction of its own. */
export function saveTestSession(user: Database, session: TestSession, finishedAt: Date): Promise<void> {
    return runInTransaction(user, () => writeTestSession(user, session, finishedAt));
}

/** Deletes the session with `kind` and `startedAt`, if there is one. The caller holds the transaction. */
export async function deleteTestSession(
    user: Database,
    { kind, startedAt }: Pick<TestSession, "kind" | "startedAt">,
): Promise<void> {
    await user.runAsync("DELETE FROM test_sessions WHERE started_at = ? AND kind = ?", [startedAt, kind]);
}

/** Lists the latest `limit` multiple-choice tests, newest first. */
export function listRecentTests(user: Database, limit: number): Promise<TestResult[]> {
    return user.getAllAsync(
        `SELECT source, total, correct, started_at AS startedAt FROM test_sessions
         WHERE kind = 'mcq' ORDER BY started_at DESC LIMIT ?`,
        [limit],
    );
}
