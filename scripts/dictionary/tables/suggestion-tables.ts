import { listDeletionKeys, listOutlineKeys, MAX_COMMON_WORD_RANK, toPhoneticKey } from "@/domain/lookup/corrections";
import { toSearchKey } from "@/domain/text/search-key";
import { SHORT_PREFIX_LENGTH, SHORT_PREFIX_WORD_COUNT } from "@/storage/dictionary/prefix-storage";
import { LANGUAGES } from "@/models/language";
import { groupBy } from "@/utils/collections";

import type { CompiledWord } from "../compiled-word";
import { removeReflexivePronoun } from "../slovak/phrase-structure";
import { insertRows, type TableWriter } from "./table-writer";

const MAX_DELETION_KEY_RANK = 35_000;

// `word_ids` is a JSON array, commonest word first.
const SCHEMA = `
CREATE TABLE short_prefixes (
    prefix TEXT NOT NULL,
    lang TEXT NOT NULL,
    word_ids TEXT NOT NULL,
    PRIMARY KEY (prefix, lang)
) WITHOUT ROWID;

CREATE TABLE typo_keys (typo_key TEXT PRIMARY KEY, word_ids TEXT NOT NULL) WITHOUT ROWID;`;

function buildInvertedIndex(words: CompiledWord[], listKeys: (word: CompiledWord) => string[]): [string, number[]][] {
    const postings = words.flatMap((word) => [...new Set(listKeys(word))].map((key) => ({ key, wordId: word.id })));
    return Array.from(
        groupBy(postings, ({ key }) => key),
        ([key, group]) => [key, group.map(({ wordId }) => wordId)],
    );
}

function listShortPrefixes({ headword }: CompiledWord): string[] {
    const searchKey = toSearchKey(headword);
    return Array.from({ length: SHORT_PREFIX_LENGTH }, (_, index) => searchKey.slice(0, index + 1));
}

/** To save space, a rare word has fewer keys: it is found only by its headword and with the right first letter. */
function listTypoKeys(word: CompiledWord): string[] {
    const searchKey = toSearchKey(word.headword);
    if (word.isVulgar || searchKey.split(" ").length > 2) {
        return [];
    }
    const phoneticKeys = word.lang === "en" ? [toPhoneticKey(searchKey)] : [];
    if (removeReflexivePronoun(word.headword).includes(" ") || word.frequencyRank > MAX_DELETION_KEY_RANK) {
        return phoneticKeys;
    }
    if (word.frequencyRank > MAX_COMMON_WORD_RANK) {
        return [...listDeletionKeys(searchKey).filter((key) => key[0] === searchKey[0]), ...phoneticKeys];
    }
    if (word.lang === "sk") {
        return listDeletionKeys(searchKey);
    }
    const spellings = [searchKey, ...word.entries.flatMap((entry) => entry.displayForms.map(toSearchKey))];
    return spellings.flatMap((spelling) => [
        ...listDeletionKeys(spelling),
        toPhoneticKey(spelling),
        ...listOutlineKeys(spelling),
    ]);
}

/** Writes the precomputed suggestions of short prefixes, and the index of typo corrections. */
export const writeSuggestionTables: TableWriter = (connection, { words }) => {
    const prefixRows = LANGUAGES.flatMap((lang) =>
        buildInvertedIndex(
            words.filter((word) => word.lang === lang),
            listShortPrefixes,
        ).map(([prefix, wordIds]) => [prefix, lang, JSON.stringify(wordIds.slice(0, SHORT_PREFIX_WORD_COUNT))]),
    );
    const typoRows = buildInvertedIndex(words, listTypoKeys).map(([key, wordIds]) => [key, JSON.stringify(wordIds)]);

    connection.exec(SCHEMA);
    insertRows(connection, "short_prefixes", prefixRows);
    insertRows(connection, "typo_keys", typoRows);
};
