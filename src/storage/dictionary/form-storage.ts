import { type IndexedForm, MAX_ENDING_LENGTH } from "@/domain/lookup/indexed-form";
import { normalizeText } from "@/domain/text/search-key";
import type { FormKind } from "@/models/lookup";
import type { Database } from "@/storage/database";
import { toWordRecord, WORD_COLUMNS, type WordRow } from "@/storage/dictionary/word-record-storage";
import { runPreparedQuery } from "@/storage/prepared-query";

type FormRow = { search_key: string; text: string; lemma: string; kind: FormKind | null; is_negated: number } & (
    WordRow | { headword: null }
);

const ENDING_LENGTHS = JSON.stringify(Array.from({ length: MAX_ENDING_LENGTH + 1 }, (_, length) => length));

// The second half tries every split of a key into a stem and an ending. CROSS JOIN fixes the join order.
const SELECT_FORMS = `
    SELECT token.value AS search_key, headword AS text, headword AS lemma, NULL AS kind, 0 AS is_negated, ${WORD_COLUMNS}
    FROM json_each(?1) AS token
    CROSS JOIN words ON words.lang IN ('en', 'sk') AND words.search_key = token.value
    UNION ALL
    SELECT token.value, coalesce(stem, stem_key) || ending, coalesce(lemma, headword), kind, is_negated, ${WORD_COLUMNS}
    FROM json_each(?2) AS ending_length
    CROSS JOIN json_each(?1) AS token ON length(token.value) > ending_length.value
    CROSS JOIN stems ON stem_key = substr(token.value, 1, length(token.value) - ending_length.value)
    CROSS JOIN endings ON endings.paradigm_id = stems.paradigm_id
        AND ending_key = substr(token.value, length(stem_key) + 1)
    LEFT JOIN words ON words.id = stems.word_id`;

/** Finds the headwords and inflected forms whose search key is among `searchKeys`, in one query. */
export async function findForms(dictionary: Database, searchKeys: string[]): Promise<IndexedForm[]> {
    const rows = await runPreparedQuery<FormRow>(dictionary, SELECT_FORMS, [
        JSON.stringify(searchKeys),
        ENDING_LENGTHS,
    ]);
    return rows.map((row) => ({
        searchKey: row.search_key,
        text: normalizeText(row.text),
        lemma: normalizeText(row.lemma),
        kind: row.kind,
        isNegated: row.is_negated === 1,
        word: row.headword === null ? null : toWordRecord(row),
    }));
}
