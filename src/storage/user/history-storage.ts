import { toSearchKey } from "@/domain/text/search-key";
import type { WordKey, WordSummary } from "@/models/word";
import type { Database, Databases } from "@/storage/database";
import { type PageRequest, SEARCH_KEY_CONDITION } from "@/storage/page-request";
import { runInTransaction } from "@/storage/transaction";
import { getWordSummaries } from "@/storage/words/word-summary-storage";

export const MAX_HISTORY_ROW_COUNT = 5000;
const REPEAT_WINDOW_MS = 60_000;

type HistoryRow = WordKey & { id: number; viewedAt: string };
export type HistoryItem = HistoryRow & WordSummary;

/** Deletes the oldest rows above `MAX_HISTORY_ROW_COUNT`. The caller holds the transaction. */
export async function trimHistory(user: Database): Promise<void> {
    // A tie keeps the lower id. Otherwise each repeated restore would swap the tied rows.
    await user.runAsync(
        "DELETE FROM history WHERE id IN (SELECT id FROM history ORDER BY viewed_at DESC, id LIMIT -1 OFFSET ?)",
        [MAX_HISTORY_ROW_COUNT],
    );
}

/** Adds a history row, unless `word` already has one from the last 60 seconds. */
export function recordWordView(user: Database, { lang, headword }: WordKey, viewedAt: Date): Promise<void> {
    const windowStart = new Date(viewedAt.getTime() - REPEAT_WINDOW_MS);
    return runInTransaction(user, async () => {
        await user.runAsync(
            `INSERT INTO history (lang, headword, search_key, viewed_at)
             SELECT ?1, ?2, ?3, ?4 WHERE NOT EXISTS (
                 SELECT 1 FROM history WHERE lang = ?1 AND headword = ?2 AND viewed_at BETWEEN ?5 AND ?4
             )`,
            [lang, headword, toSearchKey(headword), viewedAt.toISOString(), windowStart.toISOString()],
        );
        await trimHistory(user);
    });
}

/** Lists history rows, newest first. */
export async function listHistory(
    databases: Databases,
    { filter, offset, limit }: PageRequest,
): Promise<HistoryItem[]> {
    const rows = await databases.user.getAllAsync<HistoryRow>(
        `SELECT id, lang, headword, viewed_at AS viewedAt FROM history
         WHERE ${SEARCH_KEY_CONDITION} ORDER BY viewed_at DESC, id DESC LIMIT ? OFFSET ?`,
        [toSearchKey(filter), limit, offset],
    );
    const summaries = await getWordSummaries(databases, rows);
    return rows.map((row, index) => ({ ...summaries[index], ...row }));
}

/** Deletes one history row. */
export function deleteHistoryItem(user: Database, id: number): Promise<void> {
    return runInTransaction(user, async () => {
        await user.runAsync("DELETE FROM history WHERE id = ?", [id]);
    });
}

/** Deletes every history row. */
export function clearHistory(user: Database): Promise<void> {
    return runInTransaction(user, () => user.execAsync("DELETE FROM history"));
}
