import { scheduleReview } from "@/domain/study/card-scheduling";
import type { ScheduledWord } from "@/domain/study/deck-order";
import type { CardSchedule } from "@/models/flash-card";
import type { TestSession } from "@/models/test-session";
import type { WordKey } from "@/models/word";
import type { Database } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";
import { deleteTestSession, writeTestSession } from "@/storage/user/test-session-storage";

/** `finishedSession` is the round that this rating completes. */
export type CardRating = { word: WordKey; isKnown: boolean; finishedSession: TestSession | null };
export type SavedCardRating = CardRating & { previousSchedule: CardSchedule | null };

async function getSchedule(user: Database, { lang, headword }: WordKey): Promise<CardSchedule | null> {
    const row = await user.getFirstAsync<Omit<CardSchedule, "isKnown"> & { isKnown: number }>(
        `SELECT due_at AS dueAt, reviewed_at AS reviewedAt, is_known AS isKnown, state, stability, difficulty,
            scheduled_days AS scheduledDays, learning_steps AS learningSteps, review_count AS reviewCount,
            lapse_count AS lapseCount
         FROM card_schedules WHERE lang = ? AND headword = ?`,
        [lang, headword],
    );
    return row && { ...row, isKnown: row.isKnown === 1 };
}

async function writeSchedule(
    user: Database,
    { lang, headword }: WordKey,
    schedule: CardSchedule | null,
): Promise<void> {
    if (schedule === null) {
        await user.runAsync("DELETE FROM card_schedules WHERE lang = ? AND headword = ?", [lang, headword]);
        return;
    }
    const { dueAt, reviewedAt, isKnown, state, stability, difficulty } = schedule;
    const counters = [schedule.scheduledDays, schedule.learningSteps, schedule.reviewCount, schedule.lapseCount];
    await user.runAsync(
        `INSERT OR REPLACE INTO card_schedules (lang, headword, due_at, reviewed_at, is_known, state, stability,
            difficulty, scheduled_days, learning_steps, review_count, lapse_count)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [lang, headword, dueAt, reviewedAt, Number(isKnown), state, stability, difficulty, ...counters],
    );
}

/** Reschedules the rated word. The result holds what `undoCardRating` needs. */
export function saveCardRating(user: Database, rating: CardRating, now: Date): Promise<SavedCardRating> {
    return runInTransaction(user, async () => {
        const previousSchedule = await getSchedule(user, rating.word);
        await writeSchedule(user, rating.word, scheduleReview(previousSchedule, rating.isKnown, now));
        if (rating.finishedSession) {
            await writeTestSession(user, rating.finishedSession, now);
        }
        return { ...rating, previousSchedule };
    });
}

/** Restores the schedule that `rating` replaced, and reopens the round that it completed. */
export function undoCardRating(user: Database, rating: SavedCardRating): Promise<void> {
    return runInTransaction(user, async () => {
        await writeSchedule(user, rating.word, rating.previousSchedule);
        if (rating.finishedSession) {
            await deleteTestSession(user, rating.finishedSession);
        }
    });
}

/** Lists every word that has been rated. */
export function listScheduledWords(user: Database): Promise<ScheduledWord[]> {
    return user.getAllAsync("SELECT lang, headword, due_at AS dueAt FROM card_schedules", []);
}

/** Lists the words that are due at or before `deadline`. */
export function listWordsDueBy(user: Database, deadline: Date): Promise<WordKey[]> {
    return user.getAllAsync("SELECT lang, headword FROM card_schedules WHERE due_at <= ?", [deadline.toISOString()]);
}

/** Counts the words whose latest rating was "known". */
export async function countKnownWords(user: Database): Promise<number> {
    const [{ wordCount }] = await user.getAllAsync<{ wordCount: number }>(
        "SELECT count(*) AS wordCount FROM card_schedules WHERE is_known",
        [],
    );
    return wordCount;
}

/** Tests whether any favorite has never been rated. */
export async function hasUnratedFavorites(user: Database): Promise<boolean> {
    const row = await user.getFirstAsync(
        "SELECT 1 FROM favorites LEFT JOIN card_schedules USING (lang, headword) WHERE due_at IS NULL LIMIT 1",
        [],
    );
    return row !== null;
}
