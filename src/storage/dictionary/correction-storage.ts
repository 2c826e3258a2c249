import { isCorrectable, listTypoQueryKeys, rankCorrections, toPhoneticKey } from "@/domain/lookup/corrections";
import type { WordRecord } from "@/domain/lookup/word-record";
import type { Database } from "@/storage/database";
import { parseList } from "@/storage/dictionary/list-column";
import { toWordRecord, WORD_COLUMNS, type WordRow } from "@/storage/dictionary/word-record-storage";

type CandidateRow = {
    id: number;
    frequency_rank: number;
    search_key: string;
    forms: string | null;
    is_phonetic_match: number;
};

const SELECT_CANDIDATES = `
    SELECT words.id, frequency_rank, search_key, is_phonetic_match,
        (SELECT lower(group_concat(forms, ';')) FROM entries WHERE word_id = words.id AND forms <> '') AS forms
    FROM (
        SELECT posting.value AS id, max(typo_key = ?2) AS is_phonetic_match FROM json_each(?1) AS query_key
        CROSS JOIN typo_keys ON typo_key = query_key.value
        CROSS JOIN json_each(word_ids) AS posting
        GROUP BY posting.value
    ) AS candidate
    CROSS JOIN words ON words.id = candidate.id`;

/** Finds up to `limit` words that `searchKey` may be a misspelling of, best first. */
export async function findCorrections(dictionary: Database, searchKey: string, limit: number): Promise<WordRecord[]> {
    if (!isCorrectable(searchKey)) {
        return [];
    }
    const parameters = [JSON.stringify(listTypoQueryKeys(searchKey)), toPhoneticKey(searchKey)];
    const candidateRows = await dictionary.getAllAsync<CandidateRow>(SELECT_CANDIDATES, parameters);
    const candidates = candidateRows.map((row) => ({
        wordId: row.id,
        frequencyRank: row.frequency_rank,
        isPhoneticMatch: row.is_phonetic_match === 1,
        spellings: [...new Set([row.search_key, ...parseList(row.forms ?? "")])],
    }));
    const rows = await dictionary.getAllAsync<WordRow>(
        `SELECT ${WORD_COLUMNS} FROM json_each(?) AS word_id CROSS JOIN words ON words.id = word_id.value
        ORDER BY word_id.key`,
        [JSON.stringify(rankCorrections(searchKey, candidates).slice(0, limit))],
    );
    return rows.map(toWordRecord);
}
