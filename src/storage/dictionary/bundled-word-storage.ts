import type { WordRecord } from "@/domain/lookup/word-record";
import { parseTranslation } from "@/domain/text/translation-text";
import type { Level } from "@/models/level";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordKey } from "@/models/word";
import type { Entry, Example, Sense, WordDetail } from "@/models/word-detail";
import type { Database } from "@/storage/database";
import { parseList } from "@/storage/dictionary/list-column";
import {
    parseWordRecord,
    serializeWordKeys,
    WORD_RECORD,
    WORDS_BY_KEYS,
} from "@/storage/dictionary/word-record-storage";

/** A bundled word whose translations are not linked to their own entries yet. */
export type BundledWord = Omit<WordDetail, keyof WordKey | "phrases"> & { phrases: WordRecord[] };

type HeaderRow = {
    id: number;
    ipa: string | null;
    level: Level | null;
    is_important: number;
    variants: string | null;
    false_friend: string | null;
};
type EntryRow = { entry_index: number; pos: PartOfSpeech } & Record<
    "grammar_marks" | "forms" | "synonyms" | "antonyms",
    string
>;
type SenseRow = {
    sense_index: number;
    entry_index: number;
    translations: string;
    labels: string;
    definition: string | null;
    ipa: string | null;
};
type ExampleRow = {
    sense_index: number;
    text: string;
    translation: string | null;
    headword_start: number | null;
    headword_end: number | null;
};

const SELECT_HEADER = `SELECT words.id, ipa, level, is_important, variants, false_friend FROM ${WORDS_BY_KEYS}`;
const SELECT_ENTRIES = "SELECT * FROM entries WHERE word_id = ? ORDER BY entry_index";
const SELECT_EXAMPLES = "SELECT * FROM examples WHERE word_id = ? ORDER BY sense_index, example_index";
const SELECT_SENSES = `
    SELECT sense_index, entry_index, translations, labels, definitions.text AS definition, ipa
    FROM senses LEFT JOIN definitions ON definitions.id = definition_id
        LEFT JOIN heteronym_senses USING (word_id, sense_index)
    WHERE word_id = ? ORDER BY sense_index`;
const SELECT_PHRASES = `
    SELECT ${WORD_RECORD} AS record FROM related_phrases JOIN words ON words.id = phrase_id
    WHERE word_id = ? ORDER BY frequency_rank`;

function toExample({ text, translation, headword_start: start, headword_end: end }: ExampleRow): Example {
    return { text, translation, headwordRange: start === null || end === null ? null : { start, end } };
}

function toSense(row: SenseRow, exampleRows: ExampleRow[]): Sense {
    return {
        translations: parseList(row.translations)
            .map(parseTranslation)
            .map(({ text, hint }) => ({ text, hint, grammarMarks: [], hasEntry: false })),
        definition: row.definition,
        labels: parseList(row.labels),
        examples: exampleRows.filter((example) => example.sense_index === row.sense_index).map(toExample),
        ipa: row.ipa ?? undefined,
    };
}

function toEntry(row: EntryRow, senseRows: SenseRow[], exampleRows: ExampleRow[]): Entry {
    return {
        pos: row.pos,
        source: "bundled",
        grammarMarks: parseList(row.grammar_marks),
        forms: parseList(row.forms),
        senses: senseRows
            .filter((sense) => sense.entry_index === row.entry_index)
            .map((sense) => toSense(sense, exampleRows)),
        synonyms: parseList(row.synonyms),
        antonyms: parseList(row.antonyms),
    };
}

/** Reads everything that the dictionary holds about a word; null when it is not bundled. */
export async function getBundledWord(dictionary: Database, wordKey: WordKey): Promise<BundledWord | null> {
    const header = await dictionary.getFirstAsync<HeaderRow>(SELECT_HEADER, [serializeWordKeys([wordKey])]);
    if (header === null) {
        return null;
    }
    const [entryRows, senseRows, exampleRows, phraseRows] = await Promise.all([
        dictionary.getAllAsync<EntryRow>(SELECT_ENTRIES, [header.id]),
        dictionary.getAllAsync<SenseRow>(SELECT_SENSES, [header.id]),
        dictionary.getAllAsync<ExampleRow>(SELECT_EXAMPLES, [header.id]),
        dictionary.getAllAsync<{ record: string }>(SELECT_PHRASES, [header.id]),
    ]);
    return {
        ipa: header.ipa,
        level: header.level,
        isImportant: header.is_important === 1,
        entries: entryRows.map((row) => toEntry(row, senseRows, exampleRows)),
        variants: header.variants === null ? [] : JSON.parse(header.variants),
        falseFriend: header.false_friend === null ? null : JSON.parse(header.false_friend),
        phrases: phraseRows.map((row) => parseWordRecord(row.record)),
    };
}
