import type { WordRecord } from "@/domain/lookup/word-record";
import { getPrefixUpperBound } from "@/domain/text/search-key";
import type { Database } from "@/storage/database";
import { toWordRecord, WORD_COLUMNS, type WordRow } from "@/storage/dictionary/word-record-storage";
import { runPreparedQuery } from "@/storage/prepared-query";

/** `short_prefixes` holds the commonest `SHORT_PREFIX_WORD_COUNT` words of each prefix up to this length. */
export const SHORT_PREFIX_LENGTH = 3;
export const SHORT_PREFIX_WORD_COUNT = 20;

const SELECT_BY_SHORT_PREFIX = `
    SELECT ${WORD_COLUMNS} FROM short_prefixes
    CROSS JOIN json_each(word_ids) AS word_id ON word_id.key < ?2
    CROSS JOIN words ON words.id = word_id.value
    WHERE prefix = ?1`;

const SELECT_BY_RANGE = `
    SELECT ${WORD_COLUMNS} FROM json_each('["en", "sk"]') AS language
    CROSS JOIN words ON words.id IN (
        SELECT id FROM words WHERE lang = language.value AND search_key >= ?1 AND search_key < ?3
        ORDER BY frequency_rank LIMIT ?2
    )`;

/** Finds the `limit` commonest words of each language whose search key starts with `prefix`. */
export async function findWordsByPrefix(dictionary: Database, prefix: string, limit: number): Promise<WordRecord[]> {
    const isPrecomputed = prefix.length <= SHORT_PREFIX_LENGTH && limit <= SHORT_PREFIX_WORD_COUNT;
    const rows = isPrecomputed
        ? await runPreparedQuery<WordRow>(dictionary, SELECT_BY_SHORT_PREFIX, [prefix, limit])
        : await runPreparedQuery<WordRow>(dictionary, SELECT_BY_RANGE, [prefix, limit, getPrefixUpperBound(prefix)]);
    return rows.map(toWordRecord);
}
