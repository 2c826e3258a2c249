import type { PatternElement, PhrasePattern, WordElement } from "@/domain/lookup/phrase-pattern";
import { MAX_SLOT_LENGTH, type PhraseSlot } from "@/domain/lookup/phrase-slots";
import type { AnalyzedToken } from "@/domain/lookup/token-analysis";
import type { WordMatch } from "@/domain/lookup/word-record";
import { toSearchKey } from "@/domain/text/search-key";
import type { MatchedForm } from "@/models/lookup";
import { serializeWordKey } from "@/models/word";
import { uniqueBy } from "@/utils/collections";

/** `tokenIndexes` ascend, and skip the tokens that only interrupt the phrase, such as "it" in "look it up". */
export type PhraseMatch = WordMatch & { tokenIndexes: number[] };

type PhraseToken = { index: number; form: MatchedForm | null; isUnaccented: boolean };

function matchWord(element: WordElement, token: AnalyzedToken, index: number): PhraseToken | null {
    if (token.text === element.text) {
        return { index, form: null, isUnaccented: false };
    }
    const readings = element.isLemma ? token.readings.filter(({ lemma }) => lemma === element.text) : [];
    const reading = readings.find(({ matchType }) => matchType !== "unaccented");
    if (reading) {
        return { index, form: reading.form, isUnaccented: false };
    }
    if (token.text === element.searchKey) {
        return { index, form: null, isUnaccented: true };
    }
    return readings.length > 0 ? { index, form: readings[0].form, isUnaccented: true } : null;
}

/** The clitic is a word of its own, so "let's go" is "let us go" and not "let go". A negation does not interrupt. */
function endsInClitic({ text }: AnalyzedToken, element: WordElement): boolean {
    return text.startsWith(`${element.text}'`) && !text.endsWith("'t");
}

function matchSlot(
    slot: PhraseSlot,
    rest: PatternElement[],
    tokens: AnalyzedToken[],
    start: number,
): PhraseToken[] | null {
    for (let end = start; end <= Math.min(start + MAX_SLOT_LENGTH, tokens.length); end++) {
        const keys = tokens.slice(start, end).map((token) => token.searchKey);
        const tail = slot.accepts(keys, tokens[end]?.searchKey) ? matchElements(rest, tokens, end) : null;
        if (tail) {
            const slotTokens = keys.map((_, offset) => ({ index: start + offset, form: null, isUnaccented: false }));
            return slot.isPartOfPhrase ? [...slotTokens, ...tail] : tail;
        }
    }
    return null;
}

function matchElements(elements: PatternElement[], tokens: AnalyzedToken[], start: number): PhraseToken[] | null {
    if (elements.length === 0) {
        return [];
    }
    const [element, ...rest] = elements;
    if ("accepts" in element) {
        return matchSlot(element, rest, tokens, start);
    }
    if (start === tokens.length || (rest.length > 0 && endsInClitic(tokens[start], element))) {
        return null;
    }
    const head = matchWord(element, tokens[start], start);
    const tail = head && matchElements(rest, tokens, start + 1);
    return head && tail ? [head, ...tail] : null;
}

function createMatch(pattern: PhrasePattern, matchedTokens: PhraseToken[], tokens: AnalyzedToken[]): PhraseMatch {
    const word = pattern.getWord();
    const tokenIndexes = matchedTokens.map(({ index }) => index);
    const span = tokens.slice(tokenIndexes[0], tokenIndexes[tokenIndexes.length - 1] + 1);
    const text = span.map((token) => token.text).join(" ");
    const forms = matchedTokens.flatMap(({ form }) => form ?? []);
    const isNegated = pattern.isNegated || forms.some((form) => form.isNegated);
    const isHeadword = forms.length === 0 && toSearchKey(text) === toSearchKey(word.headword);
    const form = isHeadword ? null : { text, kind: forms[0]?.kind ?? "form", isNegated };
    if (matchedTokens.some(({ isUnaccented }) => isUnaccented)) {
        return { word, tokenIndexes, form, matchType: "unaccented" };
    }
    return { word, tokenIndexes, form, matchType: isHeadword ? "exact" : "inflection" };
}

function findOccurrences(pattern: PhrasePattern, tokens: AnalyzedToken[]): PhraseMatch[] {
    const matches: PhraseMatch[] = [];
    tokens.forEach(({ phraseKeys }, start) => {
        const matchedTokens =
            phraseKeys.includes(pattern.searchKeys[0]) && matchElements(pattern.elements, tokens, start);
        if (matchedTokens) {
            matches.push(createMatch(pattern, matchedTokens, tokens));
        }
    });
    return matches;
}

function getSpanLength({ tokenIndexes }: PhraseMatch): number {
    return tokenIndexes[tokenIndexes.length - 1] - tokenIndexes[0];
}

function compareMatches(left: PhraseMatch, right: PhraseMatch): number {
    return (
        right.tokenIndexes.length - left.tokenIndexes.length ||
        Number(left.matchType === "unaccented") - Number(right.matchType === "unaccented") ||
        getSpanLength(left) - getSpanLength(right) ||
        left.word.frequencyRank - right.word.frequencyRank
    );
}

/**
 * Finds the phrases in one clause: longest first, then least interrupted, then commonest. Matches may overlap.
 * `patternsByKey` holds each pattern under its anchor key.
 */
export function matchPhrases(tokens: AnalyzedToken[], patternsByKey: Map<string, PhrasePattern[]>): PhraseMatch[] {
    const clauseKeys = new Set<string>();
    tokens.forEach((token) => token.phraseKeys.forEach((key) => clauseKeys.add(key)));
    const matches: PhraseMatch[] = [];
    for (const key of clauseKeys) {
        for (const pattern of patternsByKey.get(key) ?? []) {
            if (pattern.searchKeys.every((searchKey) => clauseKeys.has(searchKey))) {
                matches.push(...findOccurrences(pattern, tokens));
            }
        }
    }
    if (matches.length < 2) {
        return matches;
    }
    return uniqueBy(
        matches.sort(compareMatches),
        (match) => `${match.tokenIndexes[0]} ${serializeWordKey(match.word)}`,
    );
}
