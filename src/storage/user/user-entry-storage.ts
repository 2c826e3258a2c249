import { getPrefixUpperBound, toSearchKey } from "@/domain/text/search-key";
import { toSortKey } from "@/domain/text/sort-key";
import { type UserEntry, type UserEntryKey, userEntrySchema } from "@/models/user-entry";
import type { WordKey } from "@/models/word";
import type { Database, SqlValue } from "@/storage/database";
import { runPreparedQuery } from "@/storage/prepared-query";
import { runInTransaction } from "@/storage/transaction";

type UserEntryRow = UserEntryKey & Record<"meanings" | "synonyms" | "antonyms" | "examples" | "updated_at", string>;

async function queryEntries(user: Database, sql: string, parameters: SqlValue[]): Promise<UserEntry[]> {
    const rows = await runPreparedQuery<UserEntryRow>(user, sql, parameters);
    return rows.map((row) => ({
        headword: row.headword,
        lang: row.lang,
        pos: row.pos,
        meanings: JSON.parse(row.meanings),
        synonyms: JSON.parse(row.synonyms),
        antonyms: JSON.parse(row.antonyms),
        examples: JSON.parse(row.examples),
        updatedAt: row.updated_at,
    }));
}

/** Deletes the entry with the given key. The caller holds the transaction. */
export async function deleteEntryRow(user: Database, { lang, headword, pos }: UserEntryKey): Promise<void> {
    await user.runAsync("DELETE FROM user_entries WHERE lang = ? AND headword = ? AND pos = ?", [lang, headword, pos]);
}

/** Lists every user entry in alphabetical order. */
export function listUserEntries(user: Database): Promise<UserEntry[]> {
    return queryEntries(user, "SELECT * FROM user_entries ORDER BY sort_key, headword, lang, pos", []);
}

/** Finds the user entries of the distinct `wordKeys` in one query. */
export async function findUserEntries(user: Database, wordKeys: WordKey[]): Promise<UserEntry[]> {
    if (wordKeys.length === 0) {
        return [];
    }
    return queryEntries(
        user,
        `SELECT user_entries.* FROM json_each(?) AS word_key
        CROSS JOIN user_entries ON lang = word_key.value ->> 0 AND headword = word_key.value ->> 1`,
        [JSON.stringify(wordKeys.map(({ lang, headword }) => [lang, headword]))],
    );
}

/** Finds the first `limit` user words, in search key order, whose search key starts with `prefix`. */
export function findUserWordsByPrefix(user: Database, prefix: string, limit: number): Promise<WordKey[]> {
    return runPreparedQuery<WordKey>(
        user,
        `SELECT DISTINCT lang, headword FROM user_entries WHERE search_key >= ? AND search_key < ?
        ORDER BY search_key LIMIT ?`,
        [prefix, getPrefixUpperBound(prefix), limit],
    );
}

/** Finds the user words whose search key is one of `searchKeys`, or continues one of them with further words. */
export function findUserWordsByFirstWord(user: Database, searchKeys: string[]): Promise<WordKey[]> {
    // "!" is the character after the space.
    return user.getAllAsync<WordKey>(
        `SELECT DISTINCT lang, headword FROM json_each(?) AS token
        CROSS JOIN user_entries ON search_key >= token.value AND search_key < token.value || '!'`,
        [JSON.stringify(searchKeys)],
    );
}

/** Validates `input` and inserts it, or replaces the entry with its key. The caller holds the transaction. */
export async function upsertUserEntry(user: Database, input: UserEntry): Promise<void> {
    const entry = userEntrySchema.parse(input);
    const lists = [entry.meanings, entry.synonyms, entry.antonyms, entry.examples].map((list) => JSON.stringify(list));
    await user.runAsync(
        `INSERT OR REPLACE INTO user_entries
            (lang, headword, pos, search_key, sort_key, meanings, synonyms, antonyms, examples, updated_at)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
        [
            entry.lang,
            entry.headword,
            entry.pos,
            toSearchKey(entry.headword),
            toSortKey(entry),
            ...lists,
            entry.updatedAt,
        ],
    );
}

/** Runs `upsertUserEntry` in a transaction of its own. */
export function saveUserEntry(user: Database, entry: UserEntry): Promise<void> {
    return runInTransaction(user, () => upsertUserEntry(user, entry));
}

/** Deletes a user entry; a bundled entry that it replaced shows again. */
export function deleteUserEntry(user: Database, key: UserEntryKey): Promise<void> {
    return runInTransaction(user, () => deleteEntryRow(user, key));
}
