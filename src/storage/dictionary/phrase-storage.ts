import { parsePattern, type PhrasePattern } from "@/domain/lookup/phrase-pattern";
import type { Database } from "@/storage/database";
import { parseList } from "@/storage/dictionary/list-column";
import { toWordRecord, WORD_COLUMNS, type WordRow } from "@/storage/dictionary/word-record-storage";
import { runPreparedQuery } from "@/storage/prepared-query";

type PatternRow = WordRow & { anchor_key: string; elements: string; is_negated: number };

/** Finds the phrase patterns whose rarest word has one of `searchKeys`, in one query. */
export async function findPhrasePatterns(dictionary: Database, searchKeys: string[]): Promise<PhrasePattern[]> {
    if (searchKeys.length === 0) {
        return [];
    }
    const rows = await runPreparedQuery<PatternRow>(
        dictionary,
        `SELECT anchor_key, elements, is_negated, ${WORD_COLUMNS}
        FROM phrase_patterns CROSS JOIN words ON words.id = word_id
        WHERE anchor_key IN (SELECT value FROM json_each(?))`,
        [JSON.stringify(searchKeys)],
    );
    return rows.map((row) => ({
        ...parsePattern(parseList(row.elements)),
        word: toWordRecord(row),
        anchorKey: row.anchor_key,
        isNegated: row.is_negated === 1,
    }));
}
