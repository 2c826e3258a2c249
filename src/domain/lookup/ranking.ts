import type { WordMatch, WordRecord } from "@/domain/lookup/word-record";
import { normalizeText, removeDiacritics } from "@/domain/text/search-key";
import type { Language } from "@/models/language";
import type { MatchType } from "@/models/lookup";
import { serializeWordKey } from "@/models/word";
import { uniqueBy } from "@/utils/collections";

const SLOVAK_LETTER = /[áäčďéíĺľňóôŕšťúýž]/;
const MATCH_TYPE_ORDER: MatchType[] = ["exact", "inflection", "unaccented", "prefix", "typo"];
const DETECTION_ORDER: MatchType[][] = [["exact", "inflection"], ["unaccented"], ["prefix"]];

/** Sorts by each criterion in turn, lowest or false first, and keeps each word's best match. */
function sortMatches(matches: WordMatch[], getCriteria: (match: WordMatch) => (number | boolean)[]): WordMatch[] {
    const sortedMatches = matches
        .map((match) => ({ match, criteria: getCriteria(match) }))
        .sort((left, right) => {
            const index = left.criteria.findIndex((criterion, position) => criterion !== right.criteria[position]);
            return index === -1 ? 0 : Number(left.criteria[index]) - Number(right.criteria[index]);
        })
        .map(({ match }) => match);
    return uniqueBy(sortedMatches, (match) => serializeWordKey(match.word));
}

/** Classifies a word whose search key starts with that of the normalized query `text`. */
export function matchHeadword(text: string, word: WordRecord): WordMatch {
    const headword = normalizeText(word.headword);
    if (headword === text) {
        return { word, matchType: "exact", form: null };
    }
    const isWholeWord = removeDiacritics(headword) === removeDiacritics(text);
    return { word, matchType: isWholeWord ? "unaccented" : "prefix", form: null };
}

/** Detects the language of the normalized query `text`: by its letters, then by its best matches, English first. */
export function detectLanguage(text: string, matches: WordMatch[]): Language | null {
    if (SLOVAK_LETTER.test(text)) {
        return "sk";
    }
    for (const matchTypes of DETECTION_ORDER) {
        const bestMatches = matches.filter((match) => matchTypes.includes(match.matchType));
        if (bestMatches.length > 0) {
            return bestMatches.some((match) => match.word.lang === "en") ? "en" : "sk";
        }
    }
    return null;
}

/** Orders search results by match type, then the detected language `lang`, then frequency. */
export function rankSearchMatches(query: string, lang: Language | null, matches: WordMatch[]): WordMatch[] {
    const typedText = query.trim();
    return sortMatches(matches, ({ word, matchType, form }) => [
        MATCH_TYPE_ORDER.indexOf(matchType),
        form !== null,
        word.lang !== lang,
        word.headword !== typedText,
        word.frequencyRank,
    ]);
}

/** Orders the matches of a token in running text, likeliest lemma first: "saw" gives "see" before "saw". */
export function rankTokenMatches(token: string, matches: WordMatch[]): WordMatch[] {
    const isLowercase = token === token.toLowerCase();
    return sortMatches(matches, ({ word, matchType }) => [
        matchType === "unaccented",
        isLowercase && word.headword !== word.headword.toLowerCase() && word.headword !== "I",
        matchType !== "exact" || word.isRareHomograph,
        matchType === "exact",
        word.frequencyRank,
    ]);
}
