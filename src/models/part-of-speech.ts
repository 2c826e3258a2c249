import { z } from "zod";

export const PARTS_OF_SPEECH = [
    "noun",
    "verb",
    "adj",
    "adv",
    "idiom",
    "phrase",
    "prep",
    "pron",
    "det",
    "conj",
    "num",
    "particle",
    "interj",
] as const;
export const partOfSpeechSchema = z.enum(PARTS_OF_SPEECH);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;
