import { z } from "zod";

export const LANGUAGES = ["en", "sk"] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Returns the language that words of `lang` are translated into. */
export function getOtherLanguage(lang: Language): Language {
    return lang === "en" ? "sk" : "en";
}
