import { z } from "zod";

import { languageSchema } from "@/models/language";
import type { Level } from "@/models/level";
import type { PartOfSpeech } from "@/models/part-of-speech";

export const wordKeySchema = z.object({ lang: languageSchema, headword: z.string().min(1) });

/** The identity of a word, stable across dictionary builds. */
export type WordKey = z.infer<typeof wordKeySchema>;

/** The list-row view of a word. `meanings` is empty for a saved word that no database defines any more. */
export type WordSummary = WordKey & {
    partsOfSpeech: PartOfSpeech[];
    /** The first few distinct translations in display order, without hints or grammar marks. */
    meanings: string[];
    level: Level | null;
};

/** Serializes a word's identity for use as a map or list key. */
export function serializeWordKey({ lang, headword }: WordKey): string {
    return `${lang}:${headword}`;
}

/** Strips every field but the identity from `word`. */
export function toWordKey({ lang, headword }: WordKey): WordKey {
    return { lang, headword };
}
