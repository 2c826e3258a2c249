import { type Language, LANGUAGES } from "@/models/language";
import type { StudyDirection } from "@/models/question";
import { getRandomIndex, type Random } from "@/utils/random";

/** Returns the language that one question or card is asked in. */
export function selectPromptLanguage(direction: StudyDirection, random: Random): Language {
    if (direction === "mixed") {
        return LANGUAGES[getRandomIndex(LANGUAGES.length, random)];
    }
    return direction === "en-sk" ? "en" : "sk";
}
