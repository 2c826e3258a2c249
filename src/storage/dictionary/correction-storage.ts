import { isCorrectable, listDeletionKeys, rankCorrections, toPhoneticKey } from "@/domain/lookup/corrections";
import type { WordRecord } from "@/domain/lookup/word-record";
import type { Database } from "@/storage/database";
import { parseList } from "@/storage/dictionary/list-column";
import { toWordRecord, WORD_COLUMNS, type WordRow } from "@/storage/dictionary/word-record-storage";

type CandidateRow = { id: number; frequency_rank: number; search_key: string; forms: string | null };

const SELECT_CANDIDATES = `
    SELECT id, frequency_rank, search_key,
        (SELECT lower(group_concat(forms, ';')) FROM entries WHERE word_id = words.id AND forms <> '') AS forms
    FROM words
    WHERE id IN (
        SELECT word_id.value FROM json_each(?) AS query_key
        CROSS JOIN typo_keys ON typo_key = query_key.value
        CROSS JOIN json_each(word_ids) AS word_id
    )`;

/** Finds up to `limit` words that `searchKey` may be a misspelling of, best first. */
export async function findCorrections(dictionary: Database, searchKey: string, limit: number): Promise<WordRecord[]> {
    if (!isCorrectable(searchKey)) {
        return [];
    }
    const typoKeys = [...listDeletionKeys(searchKey), toPhoneticKey(searchKey)];
    const candidateRows = await dictionary.getAllAsync<CandidateRow>(SELECT_CANDIDATES, [JSON.stringify(typoKeys)]);
    const candidates = candidateRows.map((row) => ({
        wordId: row.id,
        frequencyRank: row.frequency_rank,
        spellings: [...new Set([row.search_key, ...parseList(row.forms ?? "")])],
    }));
    const rows = await dictionary.getAllAsync<WordRow>(
        `SELECT ${WORD_COLUMNS} FROM json_each(?) AS word_id CROSS JOIN words ON words.id = word_id.value
        ORDER BY word_id.key`,
        [JSON.stringify(rankCorrections(searchKey, candidates).slice(0, limit))],
    );
    return rows.map(toWordRecord);
}
