import type { JSValue } from "node-sqlite3-wasm";

import { SUMMARY_MEANING_COUNT } from "@/domain/lookup/word-record";
import { toSearchKey } from "@/domain/text/search-key";
import { toSortKey } from "@/domain/text/sort-key";
import { parseTranslation } from "@/domain/text/translation-text";
import { serializeWordKey } from "@/models/word";
import type { FalseFriend } from "@/models/word-detail";
import { serializeGroups } from "@/storage/dictionary/list-column";

import { type CompiledEntry, type CompiledWord, isVulgarSense } from "../compiled-word";
import type { Lexicon } from "../lexicon/lexicon";
import { insertRows, type TableWriter } from "./table-writer";

// `pos` is the first part of speech. `meanings` holds one group for each entry: its part of speech, then its meanings.
// `sort_keys` holds only Slovak words, because an English sort key equals the search key.
const SCHEMA = `
CREATE TABLE words (
    id INTEGER PRIMARY KEY,
    lang TEXT NOT NULL,
    headword TEXT NOT NULL,
    search_key TEXT NOT NULL,
    frequency_rank INTEGER NOT NULL,
    level TEXT,
    pos TEXT NOT NULL,
    is_important INTEGER NOT NULL,
    is_vulgar INTEGER NOT NULL,
    is_variant INTEGER NOT NULL,
    is_rare_homograph INTEGER NOT NULL,
    meanings TEXT NOT NULL,
    ipa TEXT,
    variants TEXT,
    false_friend TEXT
);
CREATE INDEX words_by_search_key ON words (lang, search_key);

CREATE TABLE sort_keys (
    sort_key TEXT NOT NULL,
    word_id INTEGER NOT NULL,
    PRIMARY KEY (sort_key, word_id)
) WITHOUT ROWID;`;

/** Lists the distinct plain translations of `entry`. A vulgar sense counts only when it is the first. */
export function listMeanings({ senses }: CompiledEntry): string[] {
    const notations = senses
        .filter((sense, index) => index === 0 || !isVulgarSense(sense))
        .flatMap((sense) => sense.translations);
    return [...new Set(notations.map((notation) => parseTranslation(notation).text))];
}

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

function toWordRow(word: CompiledWord, falseFriend: FalseFriend | undefined): JSValue[] {
    return [
        word.id,
        word.lang,
        word.headword,
        toSearchKey(word.headword),
        word.frequencyRank,
        word.level,
        word.entries[0].pos,
        word.isImportant,
        word.isVulgar,
        word.isVariant,
        word.isRareHomograph,
        serializeGroups(
            word.entries.map((entry) => [entry.pos, ...listMeanings(entry).slice(0, SUMMARY_MEANING_COUNT)]),
        ),
        word.ipa,
        word.variants.length > 0 ? JSON.stringify(word.variants) : null,
        falseFriend ? JSON.stringify(falseFriend) : null,
    ];
}

/** Writes one row for each word, with everything that a list row or a game needs. */
export const writeWordTables: TableWriter = (connection, { words, lexicon }) => {
    const falseFriends = mapFalseFriends(lexicon.falseFriends);
    connection.exec(SCHEMA);
    insertRows(
        connection,
        "words",
        words.map((word) => toWordRow(word, falseFriends.get(serializeWordKey(word)))),
    );
    insertRows(
        connection,
        "sort_keys",
        words.filter(({ lang }) => lang === "sk").map((word) => [toSortKey(word), word.id]),
    );
};
