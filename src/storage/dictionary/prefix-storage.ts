import type { WordRecord } from "@/domain/lookup/word-record";
import { getPrefixUpperBound } from "@/domain/text/search-key";
import { getOtherLanguage, type Language } from "@/models/language";
import type { Database } from "@/storage/database";
import { toWordRecord, WORD_COLUMNS, type WordRow } from "@/storage/dictionary/word-record-storage";
import { runPreparedQuery } from "@/storage/prepared-query";

/** `short_prefixes` holds the commonest `SHORT_PREFIX_WORD_COUNT` words of each prefix up to this length. */
export const SHORT_PREFIX_LENGTH = 3;
export const SHORT_PREFIX_WORD_COUNT = 20;

// The outer loop is over the languages, so the limit ends the scan before the second one when the first fills it.
const SELECT_BY_SHORT_PREFIX = `
    SELECT ${WORD_COLUMNS} FROM json_each(?1) AS language
    CROSS JOIN short_prefixes ON prefix = ?2 AND short_prefixes.lang = language.value
    CROSS JOIN json_each(word_ids) AS word_id
    CROSS JOIN words ON words.id = word_id.value
    LIMIT ?3`;

const SELECT_BY_RANGE = `
    SELECT ${WORD_COLUMNS} FROM json_each(?1) AS language
    CROSS JOIN words ON lang = language.value AND search_key >= ?2 AND search_key < ?4
    ORDER BY language.key, frequency_rank LIMIT ?3`;

/** Finds the `limit` commonest words whose search key starts with `prefix`, taking those of `preferredLang` first. */
export async function findWordsByPrefix(
    dictionary: Database,
    prefix: string,
    preferredLang: Language,
    limit: number,
): Promise<WordRecord[]> {
    const parameters = [JSON.stringify([preferredLang, getOtherLanguage(preferredLang)]), prefix, limit];
    const isPrecomputed = prefix.length <= SHORT_PREFIX_LENGTH && limit <= SHORT_PREFIX_WORD_COUNT;
    const rows = isPrecomputed
        ? await runPreparedQuery<WordRow>(dictionary, SELECT_BY_SHORT_PREFIX, parameters)
        : await runPreparedQuery<WordRow>(dictionary, SELECT_BY_RANGE, [...parameters, getPrefixUpperBound(prefix)]);
    return rows.map(toWordRecord);
}
