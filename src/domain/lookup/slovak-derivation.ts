import type { WordMatch, WordRecord } from "@/domain/lookup/word-record";
import type { PartOfSpeech } from "@/models/part-of-speech";

const DEVERBAL_ENDINGS: Partial<Record<PartOfSpeech, RegExp>> = { noun: /([ae]n|[aiuy]t)ie$/, adj: /([ae]n|ut)ý$/ };

function isSlovakNoun({ lang, entries }: WordRecord): boolean {
    return lang === "sk" && entries[0]?.pos === "noun";
}

/** Tests whether `word` is Slovak and mainly a verb. */
export function isSlovakVerb({ lang, entries }: WordRecord): boolean {
    return lang === "sk" && entries[0]?.pos === "verb";
}

function isDeverbal({ lang, headword, entries }: WordRecord): boolean {
    return lang === "sk" && entries.some(({ pos }) => DEVERBAL_ENDINGS[pos]?.test(headword));
}

function isSupersededBy(match: WordMatch, other: WordMatch): boolean {
    if (match.form === null || (other.matchType === "unaccented" && match.matchType !== "unaccented")) {
        return false;
    }
    if (isSlovakVerb(match.word)) {
        return isDeverbal(other.word);
    }
    const isPluralHeadword = isSlovakNoun(match.word) && match.word.headword.endsWith("y");
    return isPluralHeadword && isSlovakNoun(other.word) && other.form === null;
}

/**
 * Drops the matches of one token that a closer entry supersedes: a verb when its verbal noun or participle has an entry
 * ("ukončenie" is not "ukončiť"), and a plural headword when the token is a singular one.
 */
export function removeRedundantMatches(matches: WordMatch[]): WordMatch[] {
    return matches.filter((match) => !matches.some((other) => other !== match && isSupersededBy(match, other)));
}
