import { listExpectedPartsOfSpeech, type MatchedToken } from "@/domain/glossing/english-context";
import { hasDiacritics } from "@/domain/glossing/tokenization";
import type { Language } from "@/models/language";
import { LEVELS } from "@/models/level";
import type { FormKind, LookupResult } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";

/** A token read as one part of speech of one lemma. */
export type TokenReading = { result: LookupResult; pos: PartOfSpeech };

const PARTS_OF_SPEECH_BY_FORM_KIND: Partial<Record<FormKind, PartOfSpeech[]>> = {
    plural: ["noun"],
    possessive: ["noun"],
    present: ["verb"],
    past: ["verb"],
    pastParticiple: ["verb"],
    presentParticiple: ["verb"],
    comparative: ["adj", "adv"],
    superlative: ["adj", "adv"],
};

function matchesFormKind({ result: { form }, pos }: TokenReading): boolean {
    return form === null || (PARTS_OF_SPEECH_BY_FORM_KIND[form.kind]?.includes(pos) ?? true);
}

function selectEnglishReading(tokens: MatchedToken[], index: number): TokenReading | null {
    const readings = tokens[index].results.flatMap((result) => result.partsOfSpeech.map((pos) => ({ result, pos })));
    const expectedPartsOfSpeech = readings.length > 1 ? listExpectedPartsOfSpeech(tokens, index) : [];
    const expectedReadings = readings.filter(({ pos }) => expectedPartsOfSpeech.includes(pos));
    // A form that is both a plural and a present tense, such as "books", is indexed under only one of the two kinds.
    const alternativeReading = tokens[index].text.endsWith("s") ? expectedReadings[0] : undefined;
    return (
        expectedReadings.find(matchesFormKind) ??
        alternativeReading ??
        readings.find(matchesFormKind) ??
        readings[0] ??
        null
    );
}

function findEasiestResult(results: LookupResult[]): LookupResult | undefined {
    const easiestLevel = LEVELS.find((level) => results.some((result) => result.level === level));
    return results.find((result) => result.level === easiestLevel) ?? results[0];
}

/** In a clause that is typed without diacritics, "nove" is the common "nové" rather than a form of the rare "nova". */
function selectSlovakReadings(tokens: MatchedToken[]): (TokenReading | null)[] {
    const isUnaccented = tokens.some(({ results }) => results[0]?.matchType === "unaccented") && !hasDiacritics(tokens);
    return tokens.map(({ results }) => {
        const result = isUnaccented ? findEasiestResult(results) : results[0];
        return result ? { result, pos: result.partsOfSpeech[0] } : null;
    });
}

/** Selects the likeliest reading of each of a clause's `tokens`; null for an unknown token. */
export function selectReadings(tokens: MatchedToken[], lang: Language): (TokenReading | null)[] {
    return lang === "sk" ? selectSlovakReadings(tokens) : tokens.map((_, index) => selectEnglishReading(tokens, index));
}
