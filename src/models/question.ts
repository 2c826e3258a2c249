import type { Language } from "@/models/language";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { Settings } from "@/models/settings";
import type { WordKey } from "@/models/word";
import type { FalseFriend } from "@/models/word-detail";

export const TEST_SOURCES = ["history", "favorites", "important", "all"] as const;
export const QUESTION_TYPES = ["meaning", "synonym", "antonym", "grammar"] as const;
export const OPTION_COUNT = 4;
export const MIN_TEST_WORD_COUNT = 4;
export const QUESTION_COUNT_RANGE = { min: 5, max: 50 };

export type TestSource = (typeof TEST_SOURCES)[number];
export type QuestionType = (typeof QUESTION_TYPES)[number];
export type StudyDirection = Settings["studyDirection"];

export type TestOptions = {
    source: TestSource;
    types: QuestionType[];
    questionCount: number;
    direction: StudyDirection;
    seed: number;
};

export type InflectionKind = "past" | "pastParticiple" | "plural" | "comparative" | "superlative";

/** What a question other than a meaning question asks about a word. */
export type QuestionFact = {
    kind: "synonym" | "antonym" | "preposition" | InflectionKind;
    pos: PartOfSpeech;
    answer: string;
    /** The Slovak meaning that selects one of the prepositions that a word can take. */
    hint: string | null;
    /** Empty for synonyms and antonyms, whose distractors are drawn from the dictionary. */
    distractors: string[];
};

/** `gloss` is the translation of `text`, shown after the question is answered. */
export type QuestionText = { text: string; gloss: string | null };

export type Question = {
    kind: "meaning" | QuestionFact["kind"];
    /** The word of the test's source that the question is about. */
    word: WordKey;
    pos: PartOfSpeech;
    prompt: QuestionText & { lang: Language; ipa: string | null; hint: string | null };
    options: QuestionText[];
    correctIndex: number;
    falseFriend: FalseFriend | null;
};

export type AnsweredQuestion = Question & { selectedIndex: number };
