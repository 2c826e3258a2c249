import type { JSValue } from "node-sqlite3-wasm";

import { toSortKey } from "@/domain/text/sort-key";
import { serializeWordKey } from "@/models/word";
import type { FalseFriend } from "@/models/word-detail";
import { serializeGroups } from "@/storage/dictionary/list-column";

import { type CompiledWord, sortById } from "../compiled-word";
import type { Lexicon } from "../lexicon/lexicon";
import { summarizeEntries } from "../summary-meanings";
import { insertRows, type TableWriter } from "./table-writer";

// `meanings` holds one group for each entry: its part of speech, then its meanings.
// `sort_keys` holds only the words whose sort key differs from their search key; they have `has_sort_key`.
const SCHEMA = `
CREATE TABLE words (
    id INTEGER PRIMARY KEY,
    lang TEXT NOT NULL,
    headword TEXT NOT NULL,
    search_key TEXT NOT NULL,
    frequency_rank INTEGER NOT NULL,
    level TEXT,
    has_sort_key INTEGER NOT NULL,
    is_important INTEGER NOT NULL,
    is_vulgar INTEGER NOT NULL,
    is_rare_homograph INTEGER NOT NULL,
    meanings TEXT NOT NULL,
    ipa TEXT,
    variants TEXT,
    false_friend TEXT
);
CREATE INDEX words_by_search_key ON words (search_key, lang);

CREATE TABLE sort_keys (
    sort_key TEXT NOT NULL,
    word_id INTEGER NOT NULL,
    PRIMARY KEY (sort_key, word_id)
) WITHOUT ROWID;`;

function mapFalseFriends(rows: Lexicon["falseFriends"]): Map<string, FalseFriend> {
    return new Map(
        rows.flatMap(({ headword, slovakWord, slovakWordMeanings }) => {
            const falseFriend = { englishWord: headword, slovakWord, slovakWordMeanings };
            return [
                [serializeWordKey({ lang: "en", headword }), falseFriend],
                [serializeWordKey({ lang: "sk", headword: slovakWord }), falseFriend],
            ];
        }),
    );
}

function hasSortKey(word: CompiledWord): boolean {
    return toSortKey(word) !== word.searchKey;
}

function toWordRow(word: CompiledWord, falseFriend: FalseFriend | undefined): JSValue[] {
    return [
        word.id,
        word.lang,
        word.headword,
        word.searchKey,
        word.frequencyRank,
        word.level,
        hasSortKey(word),
        word.isImportant,
        word.isVulgar,
        word.isRareHomograph,
        serializeGroups(summarizeEntries(word).map(({ pos, meanings }) => [pos, ...meanings])),
        word.ipa,
        word.variants.length > 0 ? JSON.stringify(word.variants) : null,
        falseFriend ? JSON.stringify(falseFriend) : null,
    ];
}

/** Writes one row for each word, with everything that a list row or a game needs. */
export const writeWordTables: TableWriter = (connection, { words, lexicon }) => {
    const falseFriends = mapFalseFriends(lexicon.falseFriends);
    const sortedWords = sortById(words);
    connection.exec(SCHEMA);
    insertRows(
        connection,
        "words",
        sortedWords.map((word) => toWordRow(word, falseFriends.get(serializeWordKey(word)))),
    );
    insertRows(
        connection,
        "sort_keys",
        sortedWords.filter(hasSortKey).map((word) => [toSortKey(word), word.id]),
    );
};
