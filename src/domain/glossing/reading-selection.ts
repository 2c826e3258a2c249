import { listExpectedPartsOfSpeech } from "@/domain/glossing/english-context";
import type { MatchedToken, TokenReading } from "@/domain/glossing/matched-token";
import { hasDiacritics } from "@/domain/glossing/tokenization";
import type { Language } from "@/models/language";
import { LEVELS } from "@/models/level";
import type { FormKind } from "@/models/lookup";
import type { PartOfSpeech } from "@/models/part-of-speech";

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
    const { readings } = tokens[index];
    if (readings.length < 2) {
        return readings[0] ?? null;
    }
    const expectedPartsOfSpeech = listExpectedPartsOfSpeech(tokens, index);
    const expectedReadings = readings.filter(({ pos }) => expectedPartsOfSpeech.includes(pos));
    // A form that is both a plural and a present tense, such as "books", is indexed under only one of the two kinds.
    const alternativeReading = tokens[index].text.endsWith("s") ? expectedReadings[0] : undefined;
    return (
        expectedReadings.find(matchesFormKind) ?? alternativeReading ?? readings.find(matchesFormKind) ?? readings[0]
    );
}

function findEasiestReading(readings: TokenReading[]): TokenReading | undefined {
    const easiestLevel = LEVELS.find((level) => readings.some(({ result }) => result.level === level));
    return readings.find(({ result }) => result.level === easiestLevel) ?? readings[0];
}

/** In a clause that is typed without diacritics, "nove" is the common "nové" rather than a form of the rare "nova". */
function selectSlovakReadings(tokens: MatchedToken[]): (TokenReading | null)[] {
    const isUnaccented =
        tokens.some(({ readings }) => readings[0]?.result.matchType === "unaccented") && !hasDiacritics(tokens);
    return tokens.map(({ readings }) => (isUnaccented ? findEasiestReading(readings) : readings[0]) ?? null);
}

/** Selects the likeliest reading of each of a clause's `tokens`; null for an unknown token. */
export function selectReadings(tokens: MatchedToken[], lang: Language): (TokenReading | null)[] {
    return lang === "sk" ? selectSlovakReadings(tokens) : tokens.map((_, index) => selectEnglishReading(tokens, index));
}
