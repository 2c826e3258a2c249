import { type IndexedForm, MAX_ENDING_LENGTH } from "@/domain/lookup/indexed-form";
import { type AnalyzedToken, analyzeToken, listTokenKeys } from "@/domain/lookup/token-analysis";
import type { WordRecord } from "@/domain/lookup/word-record";
import { normalizeText, toSearchKey } from "@/domain/text/search-key";
import type { FormKind } from "@/models/lookup";
import type { Database } from "@/storage/database";
import { aggregateLines, queryLines } from "@/storage/dictionary/line-query";
import { splitFirstGroup } from "@/storage/dictionary/list-column";
import { parseWordRecord, WORD_RECORD } from "@/storage/dictionary/word-record-storage";
import { groupBy } from "@/utils/collections";

const ENDING_LENGTHS = JSON.stringify(Array.from({ length: MAX_ENDING_LENGTH + 1 }, (_, length) => length));

// The second half tries every split of a key into a stem and an ending. CROSS JOIN fixes the join order.
const SELECT_FORMS = `
    SELECT ${aggregateLines("line")} FROM (
        SELECT '|' || ${WORD_RECORD} AS line
        FROM json_each(?1) AS token
        CROSS JOIN words ON words.search_key = token.value
        UNION ALL
        SELECT format('%s;%s%s;%s;%s;%d|%s', token.value, coalesce(stem, stem_key), ending, coalesce(lemma, headword),
            kind, is_negated, iif(words.id IS NULL, '', ${WORD_RECORD}))
        FROM json_each(?1) AS token
        CROSS JOIN json_each('${ENDING_LENGTHS}') AS ending_length ON ending_length.value < length(token.value)
        CROSS JOIN stems ON stem_key = substr(token.value, 1, length(token.value) - ending_length.value)
        CROSS JOIN endings ON endings.paradigm_id = stems.paradigm_id
            AND ending_key = substr(token.value, length(stem_key) + 1)
        LEFT JOIN words ON words.id = stems.word_id
    )`;

function toHeadwordForm(word: WordRecord): IndexedForm {
    const text = normalizeText(word.headword);
    return { searchKey: toSearchKey(text), text, lemma: text, kind: null, isNegated: false, word };
}

function parseForm(line: string): IndexedForm {
    const { fields, remainder: record } = splitFirstGroup(line);
    if (fields.length === 0) {
        return toHeadwordForm(parseWordRecord(record));
    }
    const [searchKey, text, lemma, kind, isNegated] = fields;
    return {
        searchKey,
        text,
        lemma: normalizeText(lemma),
        kind: kind as FormKind,
        isNegated: isNegated === "1",
        word: record === "" ? null : parseWordRecord(record),
    };
}

/** Analyzes each of `tokens` against the dictionary's headwords and forms and against `userWords`, in one query. */
export async function analyzeTokens(
    dictionary: Database,
    tokens: string[],
    userWords: WordRecord[] = [],
): Promise<AnalyzedToken[]> {
    const searchKeys = [...new Set(tokens.flatMap(listTokenKeys))];
    const lines = await queryLines(dictionary, SELECT_FORMS, [JSON.stringify(searchKeys)]);
    const formsByKey = groupBy([...lines.map(parseForm), ...userWords.map(toHeadwordForm)], (form) => form.searchKey);
    return tokens.map((token) => analyzeToken(token, formsByKey));
}
