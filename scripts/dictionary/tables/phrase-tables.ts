import type { JSValue } from "node-sqlite3-wasm";

import { LEMMA_MARKER, parsePattern } from "@/domain/lookup/phrase-pattern";
import { serializeList } from "@/storage/dictionary/list-column";
import { groupBy, uniqueBy } from "@/utils/collections";

import type { BuildContext } from "../build-context";
import { isContentWord } from "../study/word-filters";
import { insertRows, type TableWriter } from "./table-writer";

const MAX_RELATED_PHRASE_COUNT = 30;

// A pattern is indexed under its word that the fewest patterns contain, so "up" and "sa" fetch almost none.
const SCHEMA = `
CREATE TABLE phrase_patterns (
    anchor_key TEXT NOT NULL,
    word_id INTEGER NOT NULL,
    elements TEXT NOT NULL,
    is_negated INTEGER NOT NULL,
    PRIMARY KEY (anchor_key, word_id, elements)
) WITHOUT ROWID;

CREATE TABLE related_phrases (
    word_id INTEGER NOT NULL,
    phrase_id INTEGER NOT NULL,
    PRIMARY KEY (word_id, phrase_id)
) WITHOUT ROWID;`;

function listPatternRows({ phrases }: BuildContext): JSValue[][] {
    const patterns = phrases.map(({ word, pattern, isNegated }) => {
        const notations = pattern.map((element) =>
            typeof element === "string" ? element : LEMMA_MARKER + element.lemma,
        );
        return {
            wordId: word.id,
            elements: serializeList(notations),
            searchKeys: parsePattern(notations).searchKeys,
            isNegated,
        };
    });
    const occurrencesByKey = groupBy(
        patterns.flatMap((pattern) => pattern.searchKeys),
        (key) => key,
    );
    const countOccurrences = (key: string): number => occurrencesByKey.get(key)?.length ?? 0;
    return uniqueBy(patterns, ({ wordId, elements }) => `${wordId} ${elements}`).map(
        ({ wordId, elements, searchKeys, isNegated }) => {
            const [anchorKey] = searchKeys.sort((left, right) => countOccurrences(left) - countOccurrences(right));
            return [anchorKey, wordId, elements, isNegated];
        },
    );
}

function listRelatedPhraseRows({ phrases, findWord }: BuildContext): JSValue[][] {
    const links = phrases
        .filter(({ word }) => word.headword.includes(" ") && !word.isVariant)
        .flatMap(({ word: phrase, pattern }) =>
            pattern
                .flatMap(
                    (element) => findWord(phrase.lang, typeof element === "string" ? element : element.lemma) ?? [],
                )
                .filter(isContentWord)
                .filter((word) => !phrase.isVulgar || word.isVulgar)
                .map((word) => [word.id, phrase.id]),
        );
    const linksByWord = groupBy(uniqueBy(links, String), ([wordId]) => wordId);
    return [...linksByWord.values()].flatMap((wordLinks) => wordLinks.slice(0, MAX_RELATED_PHRASE_COUNT));
}

/** Writes the patterns that match phrases in text, and the links from a word to its commonest phrases. */
export const writePhraseTables: TableWriter = (connection, context) => {
    connection.exec(SCHEMA);
    insertRows(connection, "phrase_patterns", listPatternRows(context));
    insertRows(connection, "related_phrases", listRelatedPhraseRows(context));
};
