import type { WordRecord } from "@/domain/lookup/word-record";
import { toSearchKey } from "@/domain/text/search-key";
import type { Language } from "@/models/language";
import type { Level } from "@/models/level";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordKey } from "@/models/word";
import type { Database } from "@/storage/database";
import { parseGroups } from "@/storage/dictionary/list-column";

export type WordRow = {
    lang: Language;
    headword: string;
    level: Level | null;
    frequency_rank: number;
    is_rare_homograph: number;
    meanings: string;
};

/** The columns of `WordRow`. */
export const WORD_COLUMNS =
    "words.lang, words.headword, words.level, words.frequency_rank, words.is_rare_homograph, words.meanings";

/** A FROM clause that yields the `words` rows named by one `serializeWordKeys` parameter. */
export const WORDS_BY_KEYS = `json_each(?) AS word_key CROSS JOIN words
    ON words.lang = word_key.value ->> 0 AND words.headword = word_key.value ->> 1
    AND words.search_key = word_key.value ->> 2`;

/** Serializes `wordKeys` as one JSON parameter of [lang, headword, search key] triples. */
export function serializeWordKeys(wordKeys: WordKey[]): string {
    return JSON.stringify(wordKeys.map(({ lang, headword }) => [lang, headword, toSearchKey(headword)]));
}

/** Converts a row of `WORD_COLUMNS`. */
export function toWordRecord(row: WordRow): WordRecord {
    return {
        lang: row.lang,
        headword: row.headword,
        level: row.level,
        frequencyRank: row.frequency_rank,
        isRareHomograph: row.is_rare_homograph === 1,
        entries: parseGroups(row.meanings).map(([pos, ...meanings]) => ({ pos: pos as PartOfSpeech, meanings })),
    };
}

/** Reads the bundled words among `wordKeys`. */
export async function findWordRecords(dictionary: Database, wordKeys: WordKey[]): Promise<WordRecord[]> {
    if (wordKeys.length === 0) {
        return [];
    }
    const rows = await dictionary.getAllAsync<WordRow>(`SELECT ${WORD_COLUMNS} FROM ${WORDS_BY_KEYS}`, [
        serializeWordKeys(wordKeys),
    ]);
    return rows.map(toWordRecord);
}
