import type { TokenResult } from "@/domain/lookup/word-record";
import type { Language } from "@/models/language";
import type { LookupResult } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";

/** A token read as one part of speech of one lemma. `result` has only the meanings of that part of speech. */
export type TokenReading = { result: LookupResult; pos: PartOfSpeech };

/** A token with its readings in the text's language, likeliest first. `pos` is that of the first reading. */
export type MatchedToken = { text: string; readings: TokenReading[]; pos: PartOfSpeech | undefined };

/** Splits the `results` in `lang` of the token `text` by part of speech, so that "booked" is not glossed as a noun. */
export function createMatchedToken(text: string, results: TokenResult[], lang: Language): MatchedToken {
    const readings: TokenReading[] = [];
    for (const { result, entries } of results) {
        if (result.lang === lang) {
            entries.forEach(({ pos, meanings }) => readings.push({ result: { ...result, meanings }, pos }));
        }
    }
    return { text, readings, pos: readings[0]?.pos };
}
