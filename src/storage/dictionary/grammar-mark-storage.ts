import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordKey } from "@/models/word";
import type { GrammarMark } from "@/models/word-detail";
import type { Database } from "@/storage/database";
import { parseList } from "@/storage/dictionary/list-column";
import { serializeWordKeys, WORDS_BY_KEYS } from "@/storage/dictionary/word-record-storage";

type EntryMarks = WordKey & { pos: PartOfSpeech; grammarMarks: GrammarMark[] };

/** Lists every bundled entry of `wordKeys` with its grammar marks. */
export async function findGrammarMarks(dictionary: Database, wordKeys: WordKey[]): Promise<EntryMarks[]> {
    const rows = await dictionary.getAllAsync<WordKey & { pos: PartOfSpeech; grammar_marks: string }>(
        `SELECT lang, headword, entries.pos, grammar_marks FROM ${WORDS_BY_KEYS} CROSS JOIN entries ON word_id = words.id`,
        [serializeWordKeys(wordKeys)],
    );
    return rows.map(({ grammar_marks: marks, ...entry }) => ({ ...entry, grammarMarks: parseList(marks) }));
}
