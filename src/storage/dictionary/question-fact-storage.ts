import type { QuestionFact } from "@/models/question";
import type { WordKey } from "@/models/word";
import type { Database } from "@/storage/database";
import { parseList } from "@/storage/dictionary/list-column";
import { serializeWordKeys, WORDS_BY_KEYS } from "@/storage/dictionary/word-record-storage";

export type WordFact = WordKey & QuestionFact;

const SELECT_FACTS = `
    SELECT words.lang, words.headword, kind, question_facts.pos, answer, hint, distractors
    FROM ${WORDS_BY_KEYS} CROSS JOIN question_facts ON word_id = words.id`;

/** Reads the synonym, antonym and grammar facts that the build selected for `wordKeys`. */
export async function findQuestionFacts(dictionary: Database, wordKeys: WordKey[]): Promise<WordFact[]> {
    const rows = await dictionary.getAllAsync<Omit<WordFact, "distractors"> & { distractors: string }>(SELECT_FACTS, [
        serializeWordKeys(wordKeys),
    ]);
    return rows.map((row) => ({ ...row, distractors: parseList(row.distractors) }));
}
