import { toSearchKey } from "@/domain/text/search-key";
import type { WordKey, WordSummary } from "@/models/word";
import type { Database, Databases } from "@/storage/database";
import { type PageRequest, SEARCH_KEY_CONDITION } from "@/storage/page-request";
import { runInTransaction } from "@/storage/transaction";
import { getWordSummaries } from "@/storage/words/word-summary-storage";

/** `sentence` is the text in which the user met the word. */
export type NewFavorite = WordKey & { sentence: string | null };
export type Favorite = NewFavorite & { addedAt: string };
export type FavoriteItem = Favorite & WordSummary;

const SELECT_FAVORITES = "SELECT lang, headword, sentence, added_at AS addedAt FROM favorites";

/** Returns the favorite of `word`, or null when it has no star. */
export function getFavorite(user: Database, { lang, headword }: WordKey): Promise<Favorite | null> {
    return user.getFirstAsync(`${SELECT_FAVORITES} WHERE lang = ? AND headword = ?`, [lang, headword]);
}

/** Adds those of `favorites` that are not saved yet, so that they list in this order, and returns their count. */
export function addFavorites(user: Database, favorites: NewFavorite[], addedAt: Date): Promise<number> {
    const rows = favorites.map(({ lang, headword, sentence }) => [lang, headword, toSearchKey(headword), sentence]);
    return runInTransaction(user, async () => {
        const { changes } = await user.runAsync(
            `INSERT OR IGNORE INTO favorites (lang, headword, search_key, sentence, added_at)
             SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, ? FROM json_each(?) ORDER BY key DESC`,
            [addedAt.toISOString(), JSON.stringify(rows)],
        );
        return changes;
    });
}

/** Removes the star from `word`. */
export function removeFavorite(user: Database, { lang, headword }: WordKey): Promise<void> {
    return runInTransaction(user, async () => {
        await user.runAsync("DELETE FROM favorites WHERE lang = ? AND headword = ?", [lang, headword]);
    });
}

/** Lists favorites, newest first. */
export async function listFavorites(
    databases: Databases,
    { filter, offset, limit }: PageRequest,
): Promise<FavoriteItem[]> {
    const rows = await databases.user.getAllAsync<Favorite>(
        `${SELECT_FAVORITES} WHERE ${SEARCH_KEY_CONDITION} ORDER BY added_at DESC, rowid DESC LIMIT ? OFFSET ?`,
        [toSearchKey(filter), limit, offset],
    );
    const summaries = await getWordSummaries(databases, rows);
    return rows.map((row, index) => ({ ...summaries[index], ...row }));
}
