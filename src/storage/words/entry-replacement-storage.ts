import { toSearchKey } from "@/domain/text/search-key";
import type { UserEntry, UserEntryKey } from "@/models/user-entry";
import type { WordKey } from "@/models/word";
import type { Database, Databases } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";
import { deleteEntryRow, upsertUserEntry } from "@/storage/user/user-entry-storage";
import { getWordDetail } from "@/storage/words/word-detail-storage";

export const WORD_REFERENCE_TABLES = ["favorites", "history", "card_schedules"] as const;

async function moveWordReferences(user: Database, previousWord: WordKey, renamedWord: WordKey): Promise<void> {
    const keys = [renamedWord.lang, renamedWord.headword, previousWord.lang, previousWord.headword];
    const assignment = "lang = ?1, headword = ?2 WHERE lang = ?3 AND headword = ?4";
    await user.runAsync(`UPDATE OR IGNORE card_schedules SET ${assignment}`, keys);
    for (const table of ["favorites", "history"]) {
        const sql = `UPDATE OR IGNORE ${table} SET search_key = ?5, ${assignment}`;
        await user.runAsync(sql, [...keys, toSearchKey(renamedWord.headword)]);
    }
}

/** Saves `entry` in place of `replacedKey`. A word left without entries passes on its star, history and card. */
export function replaceUserEntry(databases: Databases, replacedKey: UserEntryKey, entry: UserEntry): Promise<void> {
    const { user } = databases;
    return runInTransaction(user, async () => {
        await deleteEntryRow(user, replacedKey);
        await upsertUserEntry(user, entry);
        if ((await getWordDetail(databases, replacedKey)) === null) {
            await moveWordReferences(user, replacedKey, entry);
        }
    });
}
