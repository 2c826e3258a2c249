import { hasTypedDiacritics } from "@/domain/lookup/completions";
import { isSlovakVerb, removeRedundantMatches } from "@/domain/lookup/slovak-derivation";
import type { WordMatch, WordRecord } from "@/domain/lookup/word-record";
import { normalizeText, removeDiacritics } from "@/domain/text/search-key";
import type { Language } from "@/models/language";
import type { MatchType } from "@/models/lookup";
import { serializeWordKey } from "@/models/word";
import { uniqueBy } from "@/utils/collections";

const SLOVAK_LETTER = /[áäčďéíĺľňóôŕšťúýž]/;
const MATCH_TYPE_ORDER: MatchType[] = ["exact", "inflection", "unaccented", "prefix", "typo"];
const DETECTION_ORDER: MatchType[][] = [["exact", "inflection"], ["unaccented"], ["prefix"]];
/** A completion in the other language competes as if its frequency rank were this many times higher. */
const OTHER_LANGUAGE_RANK_FACTOR = 3;
/** The occurrences of a Slovak verb are divided among far more forms than those of a noun. */
const SLOVAK_VERB_FORM_RANK_FACTOR = 2;

type Criteria = (number | boolean)[];

function compareCriteria(left: Criteria, right: Criteria): number {
    for (let index = 0; index < left.length; index++) {
        if (left[index] !== right[index]) {
            return left[index] < right[index] ? -1 : 1;
        }
    }
    return 0;
}

/** Sorts by each criterion in turn, lowest or false first, and keeps each word's best match. */
function sortMatches(matches: WordMatch[], getCriteria: (match: WordMatch) => Criteria): WordMatch[] {
    if (matches.length < 2) {
        return matches;
    }
    const sortedMatches = matches
        .map((match) => ({ match, criteria: getCriteria(match) }))
        .sort((left, right) => compareCriteria(left.criteria, right.criteria))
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

/** Tests whether a negated noun or adjective has an entry of its own among `matches`, as "nejasnosť" has. */
function hasNegatedEntry({ word, form }: WordMatch, matches: WordMatch[]): boolean {
    const isNegated = form?.isNegated === true && !isSlovakVerb(word);
    return isNegated && matches.some((other) => other.word.headword === `ne${word.headword}`);
}

/**
 * Orders search results by match type, then the detected language `lang`, then the closest lemma, then frequency.
 * Among completions `lang` is only a weight, so that its rare words do not displace the other language's common ones.
 */
export function rankSearchMatches(query: string, lang: Language | null, matches: WordMatch[]): WordMatch[] {
    const typedText = query.trim();
    const prefix = normalizeText(query);
    const wholeMatches = matches.filter(({ matchType }) => matchType !== "prefix");
    const closestMatches = removeRedundantMatches(wholeMatches).filter(
        (match) => !hasNegatedEntry(match, wholeMatches),
    );
    return sortMatches(matches, (match) => {
        const { word, matchType, form } = match;
        const typeIndex = MATCH_TYPE_ORDER.indexOf(matchType);
        if (matchType !== "prefix") {
            return [
                typeIndex,
                form !== null,
                word.lang !== lang,
                word.headword !== typedText,
                !closestMatches.includes(match),
                word.frequencyRank,
            ];
        }
        const rankFactor = word.lang === lang ? 1 : OTHER_LANGUAGE_RANK_FACTOR;
        return [typeIndex, !hasTypedDiacritics(prefix, word.headword), word.frequencyRank * rankFactor];
    });
}

/** Orders the matches of a token in running text, likeliest lemma first: "saw" gives "see" before "saw". */
export function rankTokenMatches(token: string, matches: WordMatch[]): WordMatch[] {
    const isLowercase = token === token.toLowerCase();
    return sortMatches(removeRedundantMatches(matches), ({ word, matchType, form }) => [
        matchType === "unaccented",
        isLowercase && word.headword !== word.headword.toLowerCase() && word.headword !== "I",
        matchType !== "exact" || word.isRareHomograph,
        matchType === "exact",
        word.frequencyRank * (form !== null && isSlovakVerb(word) ? SLOVAK_VERB_FORM_RANK_FACTOR : 1),
    ]);
}
