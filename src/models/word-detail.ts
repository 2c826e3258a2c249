import type { Level } from "@/models/level";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { TextRange } from "@/models/text-range";
import type { WordKey, WordSummary } from "@/models/word";

export const USAGE_LABELS = ["informal", "formal", "vulgar", "offensive", "dated", "British", "American"] as const;
export type UsageLabel = (typeof USAGE_LABELS)[number];

/** Slovak noun gender and number, verb aspect, and the cases that a preposition governs. */
export const GRAMMAR_MARKS = ["m", "f", "n", "pl", "pf", "impf", "gen", "dat", "acc", "loc", "ins"] as const;
export type GrammarMark = (typeof GRAMMAR_MARKS)[number];

export type Translation = {
    text: string;
    /** A governed preposition or a short usage hint, such as "na" for "spoliehať sa". */
    hint: string | null;
    grammarMarks: GrammarMark[];
    /** Whether `text` is a headword of the other language. */
    hasEntry: boolean;
};

export type Example = {
    text: string;
    translation: string | null;
    /** The range of the headword's form in `text`. */
    headwordRange: TextRange | null;
};

export type Sense = {
    translations: Translation[];
    definition: string | null;
    labels: UsageLabel[];
    examples: Example[];
    /** Set only in a heteronym, a word whose senses are not all pronounced alike. */
    ipa?: string;
};

/** One part of speech of a word. */
export type Entry = {
    pos: PartOfSpeech;
    /** `override` is a user entry that replaces the bundled entry with the same word and part of speech. */
    source: "bundled" | "user" | "override";
    grammarMarks: GrammarMark[];
    /** Inflected forms for display: the plural, the verb forms or the comparison. */
    forms: string[];
    senses: Sense[];
    synonyms: string[];
    antonyms: string[];
};

/** `slovakWord` resembles `englishWord` but means `slovakWordMeanings`. */
export type FalseFriend = { englishWord: string; slovakWord: string; slovakWordMeanings: string[] };

export type WordDetail = WordKey & {
    /** The pronunciation of the first sense. */
    ipa: string | null;
    level: Level | null;
    isImportant: boolean;
    entries: Entry[];
    /** Other spellings of the same word, such as "colour" for "color". */
    variants: { headword: string; labels: UsageLabel[] }[];
    falseFriend: FalseFriend | null;
    phrases: WordSummary[];
};
