import type { Language } from "@/models/language";

/** The same text in English and in Slovak. */
export type LocalizedText = Record<Language, string>;
