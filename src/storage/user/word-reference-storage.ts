import { toSearchKey } from "@/domain/text/search-key";
import type { WordKey } from "@/models/word";
import type { Databases } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";
import { getWordDetail } from "@/storage/words/word-detail-storage";

export const WORD_REFERENCE_TABLES = ["favorites", "history", "card_schedules"] as const;

/** Moves the star, history and card of `previousWord` to `renamedWord`, unless `previousWord` still has an entry. */
export async function moveWordReferences(
    databases: Databases,
    previousWord: WordKey,
    renamedWord: WordKey,
): Promise<void> {
    if ((await getWordDetail(databases, previousWord)) !== null) {
        return;
    }
    const { user } = databases;
    const keys = [renamedWord.lang, renamedWord.headword, previousWord.lang, previousWord.headword];
    const assignment = "lang = ?1, headword = ?2 WHERE lang = ?3 AND headword = ?4";
    await runInTransaction(user, async () => {
        await user.runAsync(`UPDATE OR IGNORE card_schedules SET ${assignment}`, keys);
        for (const table of ["favorites", "history"]) {
            const sql = `UPDATE OR IGNORE ${table} SET search_key = ?5, ${assignment}`;
            await user.runAsync(sql, [...keys, toSearchKey(renamedWord.headword)]);
        }
    });
}
