import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordKey } from "@/models/word";
import type { GrammarMark } from "@/models/word-detail";
import type { Database } from "@/storage/database";
import { parseList } from "@/storage/dictionary/list-column";
import { serializeWordKeys, WORDS_BY_KEYS } from "@/storage/dictionary/word-record-storage";

type EntryMarks = { headword: string; pos: PartOfSpeech; grammarMarks: GrammarMark[] };

/** Lists every bundled entry of `wordKeys` with its grammar marks. */
export async function findGrammarMarks(dictionary: Database, wordKeys: WordKey[]): Promise<EntryMarks[]> {
    const rows = await dictionary.getAllAsync<{ headword: string; pos: PartOfSpeech; grammar_marks: string }>(
        `SELECT headword, entries.pos, grammar_marks FROM ${WORDS_BY_KEYS} CROSS JOIN entries ON word_id = words.id`,
        [serializeWordKeys(wordKeys)],
    );
    return rows.map((row) => ({ headword: row.headword, pos: row.pos, grammarMarks: parseList(row.grammar_marks) }));
}
