import { MAX_COMMON_WORD_RANK } from "@/domain/lookup/typo-keys";
import type { WordMatch } from "@/domain/lookup/word-record";
import { removeDiacritics } from "@/domain/text/search-key";
import { serializeWordKey } from "@/models/word";

const SUFFICIENT_MATCH_COUNT = 5;
/** Almost every shorter Slovak word is one edit from some English word. */
const MIN_AMBIGUOUS_WORD_LENGTH = 5;
const MAX_APPENDED_CORRECTION_COUNT = 3;

/**
 * Tests whether the normalized query `text` may be a misspelling despite its `matches`: "beautifull" is a prefix of
 * "beautifully", and "pople" and "profesor" are Slovak. An English word or an accented query never is.
 */
export function mayBeMisspelled(text: string, matches: WordMatch[]): boolean {
    const isKnownWord = matches
        .filter(({ matchType }) => matchType === "exact" || matchType === "inflection")
        .some(({ word }) => word.lang === "en" || text.length < MIN_AMBIGUOUS_WORD_LENGTH);
    const commonMatches = matches.filter(({ word }) => word.frequencyRank <= MAX_COMMON_WORD_RANK);
    return !isKnownWord && commonMatches.length < SUFFICIENT_MATCH_COUNT && text === removeDiacritics(text);
}

/** Puts `corrections` after the ranked `matches`. In a full list the best one replaces a rare last completion. */
export function appendCorrections(matches: WordMatch[], corrections: WordMatch[], limit: number): WordMatch[] {
    const matchedKeys = new Set(matches.map(({ word }) => serializeWordKey(word)));
    const isSlovakForm = matches[0].matchType !== "prefix";
    const newCorrections = corrections
        .filter(({ word }) => !matchedKeys.has(serializeWordKey(word)) && !(isSlovakForm && word.lang === "sk"))
        .slice(0, MAX_APPENDED_CORRECTION_COUNT);
    const lastMatch = matches.at(limit - 1);
    const isLastReplaceable =
        limit > 1 && lastMatch?.matchType === "prefix" && lastMatch.word.frequencyRank > MAX_COMMON_WORD_RANK;
    const keptCount = isLastReplaceable && newCorrections.length > 0 ? limit - 1 : limit;
    return [...matches.slice(0, keptCount), ...newCorrections].slice(0, limit);
}
