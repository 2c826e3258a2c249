import { getMaxNearDistance, isCorrectable, isRegularizedForm, rankCorrections } from "@/domain/lookup/corrections";
import { listDeletionKeys, listTypoQueryKeys, MAX_COMMON_WORD_RANK, toPhoneticKey } from "@/domain/lookup/typo-keys";
import type { WordRecord } from "@/domain/lookup/word-record";
import type { Database } from "@/storage/database";
import { aggregateLines, queryLines } from "@/storage/dictionary/line-query";
import { parseList } from "@/storage/dictionary/list-column";
import { findWordRecords, parseWordRecord, WORD_RECORD } from "@/storage/dictionary/word-record-storage";
import { runPreparedQuery } from "@/storage/prepared-query";

type Candidate = { wordId: number; frequencyRank: number; isPhoneticMatch: boolean; spellings: string[] };

const POSTINGS = `json_each(?1) AS query_key
    CROSS JOIN typo_keys ON typo_key = query_key.value
    CROSS JOIN json_each(word_ids) AS posting`;

const ENGLISH_FORMS = `CASE WHEN lang = 'en' THEN
    (SELECT ';' || lower(group_concat(forms, ';')) FROM entries WHERE word_id = words.id AND forms <> '') END`;

// A headword may be shorter than the query by an inflectional ending as well as by the errors.
const SELECT_CANDIDATES = `
    SELECT ${aggregateLines(`format('%d;%d;%d;%s%s', words.id, frequency_rank, is_phonetic, search_key, ${ENGLISH_FORMS})`)}
    FROM (SELECT posting.value AS id, max(typo_key = ?2) AS is_phonetic FROM ${POSTINGS} GROUP BY 1) AS candidate
    CROSS JOIN words ON words.id = candidate.id
    WHERE length(search_key) BETWEEN ?3 - 5 AND ?3 + 3`;

const SELECT_NEAREST_CANDIDATES = `
    SELECT ${aggregateLines("format('%d;%d;0;%s', words.id, frequency_rank, search_key)")}
    FROM ${POSTINGS} CROSS JOIN words ON words.id = posting.value
    WHERE frequency_rank <= ${MAX_COMMON_WORD_RANK} AND abs(length(search_key) - length(?2)) <= 2
        AND unicode(search_key) = unicode(?2) AND instr(search_key, ?2) <> 1`;

const SELECT_WORDS_BY_ID = `
    SELECT ${WORD_RECORD} AS record FROM json_each(?) AS word_id CROSS JOIN words ON words.id = word_id.value
    ORDER BY word_id.key`;

function parseCandidate(line: string): Candidate {
    const fields = parseList(line);
    return {
        wordId: Number(fields[0]),
        frequencyRank: Number(fields[1]),
        isPhoneticMatch: fields[2] === "1",
        spellings: fields.slice(3),
    };
}

async function getCandidateWords(dictionary: Database, candidates: Candidate[]): Promise<WordRecord[]> {
    if (candidates.length === 0) {
        return [];
    }
    const wordIds = JSON.stringify(candidates.map(({ wordId }) => wordId));
    const rows = await runPreparedQuery<{ record: string }>(dictionary, SELECT_WORDS_BY_ID, [wordIds]);
    return rows.map((row) => parseWordRecord(row.record));
}

/** Finds up to `limit` words that `searchKey` may be a misspelling of, best first. */
export async function findCorrections(dictionary: Database, searchKey: string, limit: number): Promise<WordRecord[]> {
    if (!isCorrectable(searchKey)) {
        return [];
    }
    const parameters = [JSON.stringify(listTypoQueryKeys(searchKey)), toPhoneticKey(searchKey), searchKey.length];
    const candidates = (await queryLines(dictionary, SELECT_CANDIDATES, parameters)).map(parseCandidate);
    const corrections = rankCorrections(searchKey, candidates, limit);
    // "breaked" also stands for "broke" or "broken", which may have entries of their own.
    const irregularForms = corrections
        .filter(({ spellings }) => searchKey.endsWith("ed") && isRegularizedForm(searchKey, spellings[0]))
        .flatMap(({ spellings }) => spellings.filter((form) => form !== spellings[0] && !/(s|ing)$/.test(form)));
    const [words, formWords] = await Promise.all([
        getCandidateWords(dictionary, corrections),
        findWordRecords(
            dictionary,
            irregularForms.map((headword) => ({ lang: "en", headword })),
        ),
    ]);
    return [...words.slice(0, 1), ...formWords, ...words.slice(1)].slice(0, limit);
}

/** Finds up to `limit` common headwords near `searchKey` that share its first letter but do not complete it. */
export async function findNearestCorrections(
    dictionary: Database,
    searchKey: string,
    limit: number,
): Promise<WordRecord[]> {
    if (!isCorrectable(searchKey)) {
        return [];
    }
    const typoKeys = listDeletionKeys(searchKey).filter((key) => key[0] === searchKey[0]);
    const lines = await queryLines(dictionary, SELECT_NEAREST_CANDIDATES, [JSON.stringify(typoKeys), searchKey]);
    const candidates = [...new Set(lines)].map(parseCandidate);
    return getCandidateWords(dictionary, rankCorrections(searchKey, candidates, limit, getMaxNearDistance(searchKey)));
}
