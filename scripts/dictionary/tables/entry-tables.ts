import type { JSValue } from "node-sqlite3-wasm";

import { serializeList } from "@/storage/dictionary/list-column";

import type { BuildContext } from "../build-context";
import { type CompiledEntry, type CompiledWord, isVulgarSense, sortById } from "../compiled-word";
import { insertRows, type TableWriter } from "./table-writer";

const MAX_RELATED_WORD_COUNT = 8;

// `sense_index` counts through the whole word. An example with a translation is model-written; the rest are WordNet's.
const SCHEMA = `
CREATE TABLE entries (
    word_id INTEGER NOT NULL,
    entry_index INTEGER NOT NULL,
    pos TEXT NOT NULL,
    grammar_marks TEXT NOT NULL,
    forms TEXT NOT NULL,
    synonyms TEXT NOT NULL,
    antonyms TEXT NOT NULL,
    PRIMARY KEY (word_id, entry_index)
) WITHOUT ROWID;

CREATE TABLE definitions (id INTEGER PRIMARY KEY, text TEXT NOT NULL);

CREATE TABLE senses (
    word_id INTEGER NOT NULL,
    sense_index INTEGER NOT NULL,
    entry_index INTEGER NOT NULL,
    translations TEXT NOT NULL,
    labels TEXT NOT NULL,
    definition_id INTEGER,
    PRIMARY KEY (word_id, sense_index)
) WITHOUT ROWID;

CREATE TABLE heteronym_senses (
    word_id INTEGER NOT NULL,
    sense_index INTEGER NOT NULL,
    pos TEXT NOT NULL,
    ipa TEXT NOT NULL,
    PRIMARY KEY (word_id, sense_index)
) WITHOUT ROWID;

CREATE TABLE examples (
    word_id INTEGER NOT NULL,
    sense_index INTEGER NOT NULL,
    example_index INTEGER NOT NULL,
    text TEXT NOT NULL,
    translation TEXT,
    headword_start INTEGER,
    headword_end INTEGER,
    PRIMARY KEY (word_id, sense_index, example_index)
) WITHOUT ROWID;`;

function isVulgarSynonym({ isVulgar, entries }: CompiledWord, { headword }: CompiledWord): boolean {
    return (
        isVulgar ||
        entries.some(({ senses }) => senses.some((sense) => isVulgarSense(sense) && sense.synonyms.includes(headword)))
    );
}

/** Keeps the related words that have an entry of the same part of speech and are no mere spelling variants. */
function selectRelatedWords(
    word: CompiledWord,
    entry: CompiledEntry,
    relation: "synonyms" | "antonyms",
    { findWord }: BuildContext,
): string[] {
    const allowsVulgar = word.isVulgar;
    const headwords = entry.senses
        .filter((sense) => allowsVulgar || !isVulgarSense(sense))
        .flatMap((sense) => sense[relation]);
    return [...new Set(headwords)]
        .flatMap((headword) => findWord(word.lang, headword) ?? [])
        .filter((other) => other !== word && other.entries.some(({ pos }) => pos === entry.pos))
        .filter((other) => !other.isVariant && !word.variants.some(({ headword }) => headword === other.headword))
        .filter((other) => allowsVulgar || !isVulgarSynonym(other, word))
        .slice(0, MAX_RELATED_WORD_COUNT)
        .map((other) => other.headword);
}

function listEntryRows(word: CompiledWord, context: BuildContext): JSValue[][] {
    return word.entries.map((entry, entryIndex) => {
        const synonyms = selectRelatedWords(word, entry, "synonyms", context);
        const antonyms = selectRelatedWords(word, entry, "antonyms", context).filter(
            (antonym) => !synonyms.includes(antonym),
        );
        return [
            word.id,
            entryIndex,
            entry.pos,
            ...[entry.grammarMarks, entry.displayForms, synonyms, antonyms].map(serializeList),
        ];
    });
}

/** Writes what Word Detail shows: entries, senses, definitions and examples. */
export const writeEntryTables: TableWriter = (connection, context) => {
    // Rows in key order insert faster, and definition ids in that order compress better.
    const words = sortById(context.words);
    const senses = words.flatMap((word) =>
        word.entries
            .flatMap((entry, entryIndex) => entry.senses.map((sense) => ({ sense, entryIndex, pos: entry.pos })))
            .map((item, senseIndex) => ({ ...item, key: [word.id, senseIndex] })),
    );
    const definitions = [...new Set(senses.flatMap(({ sense }) => sense.definition ?? []))];
    const definitionIds = new Map<string | null, number>(definitions.map((text, id) => [text, id]));
    const senseRows = senses.map(({ sense, entryIndex, key }) => [
        ...key,
        entryIndex,
        serializeList(sense.translations),
        serializeList(sense.labels),
        definitionIds.get(sense.definition) ?? null,
    ]);
    const heteronymRows = senses.flatMap(({ sense: { ipa }, pos, key }) => (ipa ? [[...key, pos, ipa]] : []));
    const exampleRows = senses.flatMap(({ sense, key }) =>
        sense.examples.map(({ text, translation, headwordRange }, index) => [
            ...key,
            index,
            text,
            translation,
            headwordRange?.start ?? null,
            headwordRange?.end ?? null,
        ]),
    );

    connection.exec(SCHEMA);
    insertRows(
        connection,
        "entries",
        words.flatMap((word) => listEntryRows(word, context)),
    );
    insertRows(connection, "definitions", [...definitions.entries()]);
    insertRows(connection, "senses", senseRows);
    insertRows(connection, "heteronym_senses", heteronymRows);
    insertRows(connection, "examples", exampleRows);
};
