import type { EntryMeanings, WordRecord } from "@/domain/lookup/word-record";
import { toSearchKey } from "@/domain/text/search-key";
import type { Language } from "@/models/language";
import type { Level } from "@/models/level";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordKey } from "@/models/word";
import type { Database } from "@/storage/database";
import { aggregateLines, queryLines } from "@/storage/dictionary/line-query";
import { parseGroups, splitFirstGroup } from "@/storage/dictionary/list-column";

/** An SQL expression for a row of `words` as one text value, because each value costs a call across the native bridge. */
export const WORD_RECORD = `format('%s;%s;%s;%d;%d|%s',
    words.lang, words.headword, words.level, words.frequency_rank, words.is_rare_homograph, words.meanings)`;

/** A FROM clause that yields the `words` rows named by one `serializeWordKeys` parameter. */
export const WORDS_BY_KEYS = `json_each(?) AS word_key CROSS JOIN words
    ON words.lang = word_key.value ->> 0 AND words.headword = word_key.value ->> 1
    AND words.search_key = word_key.value ->> 2`;

/** Serializes `wordKeys` as one JSON parameter of [lang, headword, search key] triples. */
export function serializeWordKeys(wordKeys: WordKey[]): string {
    return JSON.stringify(wordKeys.map(({ lang, headword }) => [lang, headword, toSearchKey(headword)]));
}

/** Parses the `meanings` column. */
export function parseEntryMeanings(column: string): EntryMeanings[] {
    return parseGroups(column).map((group) => ({ pos: group[0] as PartOfSpeech, meanings: group.slice(1) }));
}

/** Parses a value of `WORD_RECORD`. */
export function parseWordRecord(record: string): WordRecord {
    const { fields, remainder } = splitFirstGroup(record);
    const [lang, headword, level, frequencyRank, isRareHomograph] = fields;
    return {
        lang: lang as Language,
        headword,
        level: level === "" ? null : (level as Level),
        frequencyRank: Number(frequencyRank),
        isRareHomograph: isRareHomograph === "1",
        entries: parseEntryMeanings(remainder),
    };
}

const SELECT_RECORDS = `SELECT ${aggregateLines(WORD_RECORD)} FROM ${WORDS_BY_KEYS}`;

/** Reads the bundled words among `wordKeys`. */
export async function findWordRecords(dictionary: Database, wordKeys: WordKey[]): Promise<WordRecord[]> {
    if (wordKeys.length === 0) {
        return [];
    }
    return (await queryLines(dictionary, SELECT_RECORDS, [serializeWordKeys(wordKeys)])).map(parseWordRecord);
}
