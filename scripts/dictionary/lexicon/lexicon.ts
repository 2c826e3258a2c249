import type { z } from "zod";

import { createDataReader, type LexiconIssue, type Location } from "./data-reader";
import * as schemas from "./row-schemas";

/** Each table of the lexicon: its row schema and the files or directories that hold it. */
const LEXICON_TABLES = {
    englishSenses: {
        schema: schemas.englishSenseSchema,
        paths: ["prepositions", "phrasal-verbs.txt", "idioms", "english"],
    },
    slovakSenses: { schema: schemas.slovakSenseSchema, paths: ["slovak"] },
    slovakGrammar: { schema: schemas.grammarSchema, paths: ["slovak-grammar"] },
    importantWords: { schema: schemas.importantWordSchema, paths: ["important"] },
    phraseLevels: { schema: schemas.phraseLevelSchema, paths: ["phrase-levels.txt", "word-levels.txt"] },
    examples: { schema: schemas.exampleSchema, paths: ["examples"] },
    prepositionUses: { schema: schemas.prepositionUseSchema, paths: ["preposition-uses.txt"] },
    falseFriends: { schema: schemas.falseFriendSchema, paths: ["false-friends.txt"] },
    spellingExceptions: { schema: schemas.spellingExceptionSchema, paths: ["spelling-exceptions"] },
    irregularVerbs: { schema: schemas.irregularVerbSchema, paths: ["forms/english-irregular-verbs.txt"] },
    modalVerbs: { schema: schemas.headwordListSchema, paths: ["forms/english-modal-verbs.txt"] },
    intransitivePhrases: { schema: schemas.headwordListSchema, paths: ["forms/english-intransitive-phrases.txt"] },
    overcountedWords: { schema: schemas.overcountedWordSchema, paths: ["forms/english-overcounted-words.txt"] },
    englishForms: { schema: schemas.englishFormSchema, paths: ["forms/english-forms.txt"] },
    pronunciations: { schema: schemas.pronunciationSchema, paths: ["forms/english-pronunciations.txt"] },
    slovakForms: { schema: schemas.slovakFormSchema, paths: ["forms/slovak-forms.txt"] },
    slovakRules: { schema: schemas.slovakRuleSchema, paths: ["forms/slovak-rules.txt"] },
};

export type Lexicon = {
    [Name in keyof typeof LEXICON_TABLES]: (z.output<(typeof LEXICON_TABLES)[Name]["schema"]> & Location)[];
};
export type LexiconRow<Name extends keyof Lexicon> = Lexicon[Name][number];

/** Parses the lexicon in `dataDirectory`. Malformed lines are left out and reported in `issues`. */
export function readLexicon(dataDirectory: string): { lexicon: Lexicon; issues: LexiconIssue[] } {
    const { readRows, issues } = createDataReader(dataDirectory);
    const tables = Object.entries(LEXICON_TABLES).map(([name, { schema, paths }]) => [
        name,
        paths.flatMap((relativePath) => readRows(relativePath, schema)),
    ]);
    return { lexicon: Object.fromEntries(tables), issues };
}

/** Returns the WordNet sense number in a `sense` field; null when the field is a definition. */
export function parseSenseNumber(sense: string): number | null {
    return /^\d+$/.test(sense) ? Number(sense) : null;
}
