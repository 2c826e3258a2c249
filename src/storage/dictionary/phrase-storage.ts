import { matchPhrases, type PhraseMatch } from "@/domain/lookup/phrase-matching";
import { addPatterns, createPhraseIndex, listMissingKeys, type PhraseIndex } from "@/domain/lookup/phrase-index";
import { parsePattern, type PhrasePattern } from "@/domain/lookup/phrase-pattern";
import type { AnalyzedToken } from "@/domain/lookup/token-analysis";
import type { Database } from "@/storage/database";
import { aggregateLines, queryLines } from "@/storage/dictionary/line-query";
import { splitFirstGroup } from "@/storage/dictionary/list-column";
import { parseWordRecord, WORD_RECORD } from "@/storage/dictionary/word-record-storage";

const SELECT_PATTERNS = `
    SELECT ${aggregateLines(`format('%s;%d;%s|%s', anchor_key, is_negated, elements, ${WORD_RECORD})`)}
    FROM json_each(?) AS phrase_key
    CROSS JOIN phrase_patterns ON anchor_key = phrase_key.value
    CROSS JOIN words ON words.id = word_id`;

function parsePatternLine(line: string): PhrasePattern {
    const { fields, remainder: record } = splitFirstGroup(line);
    const [anchorKey, isNegated, ...notations] = fields;
    const { elements, searchKeys } = parsePattern(notations);
    return {
        elements,
        searchKeys,
        getWord: parseWordRecord.bind(null, record),
        anchorKey,
        isNegated: isNegated === "1",
    };
}

/** Finds the phrases of each of `clauses`. One query adds the patterns that `index` lacks to it. */
export async function findPhrases(
    dictionary: Database,
    clauses: AnalyzedToken[][],
    index: PhraseIndex = createPhraseIndex(),
): Promise<PhraseMatch[][]> {
    const missingKeys = listMissingKeys(index, clauses);
    if (missingKeys.length > 0) {
        const lines = await queryLines(dictionary, SELECT_PATTERNS, [JSON.stringify(missingKeys)]);
        addPatterns(index, lines.map(parsePatternLine));
        missingKeys.forEach((key) => index.loadedKeys.add(key));
    }
    return clauses.map((clause) => matchPhrases(clause, index.patternsByKey));
}
