import type { PartOfSpeech } from "@/models/part-of-speech";
import type { QuestionFact } from "@/models/question";

import type { BuildContext } from "../build-context";

const POS_BY_FILE: Partial<Record<string, PartOfSpeech>> = {
    "prepositions/verbs.txt": "verb",
    "prepositions/adjectives.txt": "adj",
};

/** For each preposition, others that do not replace it. "By" is missing under "at" because of "amazed by". */
const DISTRACTORS: Partial<Record<string, string[]>> = {
    about: ["from", "in", "into", "to"],
    against: ["of", "on", "in", "into"],
    at: ["of", "from", "on"],
    between: ["of", "on", "at", "to"],
    by: ["from", "of", "on", "for"],
    for: ["on", "of", "from", "at"],
    from: ["of", "on", "at", "for"],
    in: ["of", "on", "for", "from"],
    into: ["of", "on", "at", "for"],
    of: ["from", "on", "to", "in"],
    on: ["of", "from", "to", "at"],
    to: ["of", "on", "at", "from"],
    with: ["of", "from", "on", "for"],
};

/** Combinations that some speakers use with the same meaning. They are never offered as wrong. */
const TOLERATED_PHRASES = new Set(
    `absent at, absent for, arrive on, bored of, change for, confident in, cure from, die from, fed up of, free of,
    help on, immune from, keen to, knock at, profit on, rob from, short on, sick from, smile on, tired from,
    tolerant to, wait on, work at`.split(/,\s+/),
);

/** Lists the verbs and adjectives that take a fixed preposition. `headword` is the word without it. */
export function listPrepositionFacts({ lexicon, findWord }: BuildContext): (QuestionFact & { headword: string })[] {
    return lexicon.englishSenses.flatMap((row) => {
        const pos = POS_BY_FILE[row.file];
        if (!pos || row.pos === "variant") {
            return [];
        }
        const separatorIndex = row.headword.lastIndexOf(" ");
        const headword = row.headword.slice(0, separatorIndex);
        const answer = row.headword.slice(separatorIndex + 1);
        const distractors = (DISTRACTORS[answer] ?? []).filter((preposition) => {
            const phrase = `${headword} ${preposition}`;
            return !TOLERATED_PHRASES.has(phrase) && !findWord("en", phrase);
        });
        return { headword, kind: "preposition", pos, answer, hint: row.translations[0].replace("~", ""), distractors };
    });
}
