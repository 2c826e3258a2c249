import { OPTION_COUNT, type QuestionFact } from "@/models/question";
import { serializeList } from "@/storage/dictionary/list-column";
import { groupBy } from "@/utils/collections";

import type { CompiledWord } from "../compiled-word";
import { listInflectionFacts } from "../study/inflection-facts";
import { listPrepositionFacts } from "../study/preposition-facts";
import { listRelationFacts } from "../study/relation-facts";
import { listReverseTranslations } from "../study/reverse-translations";
import { createStudyLists } from "../study/study-lists";
import { insertRows, type TableWriter } from "./table-writer";

const MAX_LISTED_WORD_RANK = 20_000;

const SCHEMA = `
CREATE TABLE study_lists (name TEXT PRIMARY KEY, headwords TEXT NOT NULL);

CREATE TABLE reverse_translations (word_id INTEGER PRIMARY KEY, headwords TEXT NOT NULL);

CREATE TABLE question_facts (
    word_id INTEGER NOT NULL,
    fact_index INTEGER NOT NULL,
    kind TEXT NOT NULL,
    pos TEXT NOT NULL,
    answer TEXT NOT NULL,
    hint TEXT,
    distractors TEXT NOT NULL,
    PRIMARY KEY (word_id, fact_index)
) WITHOUT ROWID;`;

/** Writes what the multiple-choice test draws from, so that building a test reads only the words that it uses. */
export const writeStudyTables: TableWriter = (connection, context) => {
    const prepositionFacts = groupBy(listPrepositionFacts(context), (fact) => fact.headword);
    const listGrammarFacts = (word: CompiledWord): QuestionFact[] =>
        [...listInflectionFacts(word), ...(prepositionFacts.get(word.headword) ?? [])].filter(
            (fact) => fact.distractors.length >= OPTION_COUNT - 1,
        );
    const factRows = context.words
        .filter((word) => !word.isVulgar)
        .flatMap((word) =>
            [...listRelationFacts(word, context), ...(word.lang === "en" ? listGrammarFacts(word) : [])].map(
                (fact, index) => [
                    word.id,
                    index,
                    fact.kind,
                    fact.pos,
                    fact.answer,
                    fact.hint,
                    serializeList(fact.distractors),
                ],
            ),
        );
    const commonWords = context.words.filter(
        (word) => word.isImportant || word.headword.includes(" ") || word.frequencyRank <= MAX_LISTED_WORD_RANK,
    );
    const listRows = createStudyLists(commonWords).map(({ name, words }) => [
        name,
        serializeList(words.map((word) => word.headword)),
    ]);
    const reverseRows = listReverseTranslations(context).map(({ wordId, headwords }) => [
        wordId,
        serializeList(headwords),
    ]);

    connection.exec(SCHEMA);
    insertRows(connection, "question_facts", factRows);
    insertRows(connection, "study_lists", listRows);
    insertRows(connection, "reverse_translations", reverseRows);
};
