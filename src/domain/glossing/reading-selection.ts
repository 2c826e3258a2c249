import { getFollowingContext, selectByContext } from "@/domain/glossing/english-context";
import { isPersonalName } from "@/domain/glossing/english-names";
import type { Tag } from "@/domain/glossing/english-tags";
import type { MatchedToken, TokenReading } from "@/domain/glossing/matched-token";
import { hasDiacritics } from "@/domain/glossing/tokenization";
import type { Language } from "@/models/language";
import { LEVELS } from "@/models/level";

const LOWERCASE_LETTER = /[a-z]/;

/** Inside a clause that is not in uppercase, a capital letter selects a capitalized headword: "in May", "the US". */
function findProperNoun(tokens: MatchedToken[], index: number): TokenReading | undefined {
    const { text, readings, isCapitalized } = tokens[index];
    const isCaseSignificant = isCapitalized && index > 0 && LOWERCASE_LETTER.test(tokens[index - 1].text);
    return isCaseSignificant ? readings.find(({ result }) => result.headword === text) : undefined;
}

function selectEnglishReading(tokens: MatchedToken[], index: number, previousTag: Tag): TokenReading | null {
    const { text, readings, isCapitalized } = tokens[index];
    const nextTag = tokens[index + 1]?.lookaheadTag ?? "boundary";
    if (isCapitalized && isPersonalName(text, index, nextTag)) {
        return null;
    }
    if (readings.length < 2) {
        return readings[0] ?? null;
    }
    return findProperNoun(tokens, index) ?? selectByContext(readings, previousTag, nextTag);
}

function selectEnglishReadings(tokens: MatchedToken[]): (TokenReading | null)[] {
    let previousTag: Tag = "boundary";
    return tokens.map(({ text }, index) => {
        const reading = selectEnglishReading(tokens, index, previousTag);
        previousTag = getFollowingContext(text, reading?.tag ?? "name", previousTag);
        return reading;
    });
}

function findEasiestReading(readings: TokenReading[]): TokenReading | undefined {
    const easiestLevel = LEVELS.find((level) => readings.some(({ result }) => result.level === level));
    return readings.find(({ result }) => result.level === easiestLevel) ?? readings[0];
}

/** Before another noun, such a word is the adjective that it derives from: "vstupné dvere", "materské mlieko". */
function isAdjectivalNoun(reading: TokenReading | undefined): boolean {
    return reading?.tag === "noun" && /[áéý]$/.test(reading.result.headword);
}

/** In a clause that is typed without diacritics, "nove" is the common "nové" rather than a form of the rare "nova". */
function selectSlovakReadings(tokens: MatchedToken[]): (TokenReading | null)[] {
    const isUnaccented =
        tokens.some(({ readings }) => readings[0]?.result.matchType === "unaccented") && !hasDiacritics(tokens);
    return tokens.map(({ readings }, index) => {
        const reading = isUnaccented ? findEasiestReading(readings) : readings.at(0);
        const isAttribute = isAdjectivalNoun(reading) && tokens[index + 1]?.lookaheadTag === "noun";
        return (isAttribute ? readings.find(({ tag }) => tag === "adj") : undefined) ?? reading ?? null;
    });
}

/** Selects the likeliest reading of each of a clause's `tokens`; null for an unknown token or a name. */
export function selectReadings(tokens: MatchedToken[], lang: Language): (TokenReading | null)[] {
    return lang === "sk" ? selectSlovakReadings(tokens) : selectEnglishReadings(tokens);
}
