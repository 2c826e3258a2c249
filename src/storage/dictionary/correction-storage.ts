import {
    isCorrectable,
    isRegularizedForm,
    listDeletionKeys,
    listTypoQueryKeys,
    MAX_COMMON_WORD_RANK,
    rankCorrections,
    toPhoneticKey,
} from "@/domain/lookup/corrections";
import type { WordRecord } from "@/domain/lookup/word-record";
import type { Database } from "@/storage/database";
import { parseList } from "@/storage/dictionary/list-column";
import { findWordRecords, toWordRecord, WORD_COLUMNS, type WordRow } from "@/storage/dictionary/word-record-storage";
import { runPreparedQuery } from "@/storage/prepared-query";

type CandidateRow = {
    id: number;
    frequency_rank: number;
    search_key: string;
    forms: string | null;
    is_phonetic_match: number;
};

// A headword may be shorter than the query by an inflectional ending as well as by the errors.
const SELECT_CANDIDATES = `
    SELECT words.id, frequency_rank, search_key, is_phonetic_match,
        (SELECT lower(group_concat(forms, ';')) FROM entries WHERE word_id = words.id AND forms <> '') AS forms
    FROM (
        SELECT posting.value AS id, max(typo_key = ?2) AS is_phonetic_match FROM json_each(?1) AS query_key
        CROSS JOIN typo_keys ON typo_key = query_key.value
        CROSS JOIN json_each(word_ids) AS posting
        GROUP BY posting.value
    ) AS candidate
    CROSS JOIN words ON words.id = candidate.id
    WHERE length(search_key) BETWEEN ?3 - 5 AND ?3 + 3`;

const SELECT_SIMILAR_WORDS = `
    SELECT DISTINCT search_key, ${WORD_COLUMNS} FROM json_each(?1) AS query_key
    CROSS JOIN typo_keys ON typo_key = query_key.value
    CROSS JOIN json_each(word_ids) AS posting
    CROSS JOIN words ON words.id = posting.value
    WHERE abs(length(search_key) - length(?2)) <= 1 AND unicode(search_key) = unicode(?2) AND frequency_rank <= ?3`;

const SELECT_WORDS_BY_ID = `
    SELECT ${WORD_COLUMNS} FROM json_each(?) AS word_id CROSS JOIN words ON words.id = word_id.value
    ORDER BY word_id.key`;

/** Finds up to `limit` words that `searchKey` may be a misspelling of, best first. */
export async function findCorrections(dictionary: Database, searchKey: string, limit: number): Promise<WordRecord[]> {
    if (!isCorrectable(searchKey)) {
        return [];
    }
    const parameters = [JSON.stringify(listTypoQueryKeys(searchKey)), toPhoneticKey(searchKey), searchKey.length];
    const candidateRows = await runPreparedQuery<CandidateRow>(dictionary, SELECT_CANDIDATES, parameters);
    const candidates = candidateRows.map((row) => ({
        wordId: row.id,
        frequencyRank: row.frequency_rank,
        isPhoneticMatch: row.is_phonetic_match === 1,
        spellings: [...new Set([row.search_key, ...parseList(row.forms ?? "")])],
    }));
    const corrections = rankCorrections(searchKey, candidates).slice(0, limit);
    // "breaked" also stands for "broke" or "broken", which may have entries of their own.
    const irregularForms = corrections
        .filter(({ spellings }) => searchKey.endsWith("ed") && isRegularizedForm(searchKey, spellings[0]))
        .flatMap(({ spellings }) => spellings.slice(1).filter((form) => !/(s|ing)$/.test(form)));
    const [rows, formWords] = await Promise.all([
        runPreparedQuery<WordRow>(dictionary, SELECT_WORDS_BY_ID, [
            JSON.stringify(corrections.map(({ wordId }) => wordId)),
        ]),
        findWordRecords(
            dictionary,
            irregularForms.map((headword) => ({ lang: "en", headword })),
        ),
    ]);
    const words = rows.map(toWordRecord);
    return [...words.slice(0, 1), ...formWords, ...words.slice(1)].slice(0, limit);
}

/** Finds the common headwords with the same first letter that are about one edit from `searchKey`, best first. */
export async function findNearestCorrections(dictionary: Database, searchKey: string): Promise<WordRecord[]> {
    if (!isCorrectable(searchKey)) {
        return [];
    }
    const parameters = [JSON.stringify(listDeletionKeys(searchKey)), searchKey, MAX_COMMON_WORD_RANK];
    const rows = await runPreparedQuery<WordRow & { search_key: string }>(dictionary, SELECT_SIMILAR_WORDS, parameters);
    const candidates = rows.map((row) => ({
        row,
        frequencyRank: row.frequency_rank,
        isPhoneticMatch: false,
        spellings: [row.search_key],
    }));
    return rankCorrections(searchKey, candidates, 1).map(({ row }) => toWordRecord(row));
}
