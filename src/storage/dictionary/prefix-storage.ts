import { MAX_SCANNED_COMPLETION_COUNT, PRECOMPUTED_COMPLETION_COUNT } from "@/domain/lookup/completions";
import type { WordRecord } from "@/domain/lookup/word-record";
import { getPrefixUpperBound, toSearchKey } from "@/domain/text/search-key";
import type { Database } from "@/storage/database";
import { aggregateLines, queryLines } from "@/storage/dictionary/line-query";
import { parseWordRecord, WORD_RECORD } from "@/storage/dictionary/word-record-storage";
import { runPreparedQuery } from "@/storage/prepared-query";

// coalesce() evaluates lazily, so the range is scanned only when there is no precomputed list.
const SELECT_COMPLETIONS = `
    SELECT ${aggregateLines(WORD_RECORD)}
    FROM json_each(coalesce(
        (SELECT word_ids FROM completions WHERE prefix = ?1 AND ?4 <= ${PRECOMPUTED_COMPLETION_COUNT}),
        (SELECT json_group_array(id) FROM (
            SELECT id FROM words WHERE search_key >= ?2 AND search_key < ?3 ORDER BY is_vulgar, frequency_rank, id
        ))
    )) AS word_id
    CROSS JOIN words ON words.id = word_id.value
    WHERE word_id.key < ?5`;

/**
 * Finds the `limit` commonest words of both languages that start with the normalized `prefix`, ignoring diacritics and
 * taking vulgar words last. The result is unordered. An accented prefix may get more words, for ranking to choose from.
 */
export async function findWordsByPrefix(dictionary: Database, prefix: string, limit: number): Promise<WordRecord[]> {
    const searchKey = toSearchKey(prefix);
    const scanLimit = prefix === searchKey ? limit : Math.max(limit, MAX_SCANNED_COMPLETION_COUNT);
    const parameters = [prefix, searchKey, getPrefixUpperBound(searchKey), limit, scanLimit];
    return (await queryLines(dictionary, SELECT_COMPLETIONS, parameters)).map(parseWordRecord);
}

/** Tests whether the search key of any English headword starts with `searchKey`. */
export async function hasEnglishCompletion(dictionary: Database, searchKey: string): Promise<boolean> {
    const sql = "SELECT 1 FROM words WHERE search_key >= ? AND search_key < ? AND lang = 'en' LIMIT 1";
    return (await runPreparedQuery(dictionary, sql, [searchKey, getPrefixUpperBound(searchKey)])).length > 0;
}
