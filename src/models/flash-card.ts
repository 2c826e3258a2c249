import type { Language } from "@/models/language";
import type { Level } from "@/models/level";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { StudyDirection } from "@/models/question";
import type { WordKey } from "@/models/word";
import type { Example } from "@/models/word-detail";

export const DECK_SOURCES = ["favorites", "important", "history"] as const;
export const ROUND_SIZES = [5, 10, 20, 30, 50];
export const DEFAULT_ROUND_SIZE = 10;
export const MAX_ROUND_SIZE = Math.max(...ROUND_SIZES);

export type DeckSource = (typeof DECK_SOURCES)[number];

/** `due` holds the cards to review today, and `retry` those that were not known in the last round. */
export type Deck =
    | { source: "favorites" | "history" | "due" }
    | { source: "important"; level: Level }
    | { source: "retry"; words: WordKey[] };

export type RoundOptions = { deck: Deck; roundSize: number; direction: StudyDirection; seed: number };

/** The FSRS state of one word. `isKnown` is its latest rating; timestamps are ISO strings. */
export type CardSchedule = {
    dueAt: string;
    reviewedAt: string;
    isKnown: boolean;
    state: number;
    stability: number;
    difficulty: number;
    scheduledDays: number;
    learningSteps: number;
    reviewCount: number;
    lapseCount: number;
};

export type FlashCard = WordKey & {
    /** The front shows the headword when this equals `lang`, and otherwise its meanings. */
    frontLang: Language;
    ipa: string | null;
    /** An entry has `ipa` only if it differs from the card's. */
    entries: { pos: PartOfSpeech; meanings: string[]; ipa?: string | null }[];
    /** `isSaved` marks the sentence in which the user saved the word. */
    example: (Example & { isSaved: boolean }) | null;
};
