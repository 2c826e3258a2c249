import { glossClauses } from "@/domain/glossing/clause-glossing";
import type { GlossedToken } from "@/domain/glossing/glossed-token";
import { createMatchedToken, type MatchedToken } from "@/domain/glossing/matched-token";
import { sampleText, selectTextLanguage } from "@/domain/glossing/text-language";
import {
    type Clause,
    isCompound,
    listCompoundSpellings,
    resolveCompound,
    splitClauses,
} from "@/domain/glossing/tokenization";
import type { Language } from "@/models/language";
import type { LookupResult } from "@/models/lookup";
import type { Databases } from "@/storage/database";
import { createMatchCache, type MatchCache, matchWords } from "@/storage/words/word-match-storage";

export type GlossedText = { lang: Language; tokens: GlossedToken[] };

/** What glossing has read and derived for one document. */
type GlossCache = MatchCache & { matchedTokens: Map<string, MatchedToken> };

/** Creates an empty cache, which serves texts of one language. */
export function createGlossCache(): GlossCache {
    return { ...createMatchCache(), matchedTokens: new Map() };
}

async function loadSpellingMatcher(
    databases: Databases,
    spellings: string[],
    cache: MatchCache,
): Promise<(spelling: string) => LookupResult[]> {
    const clauses = spellings.map((spelling) => [spelling]);
    const { resultsByToken } = await matchWords(databases, clauses, cache);
    return (spelling) => resultsByToken.get(spelling)?.map(({ result }) => result) ?? [];
}

/** Splits each of `texts` into clauses. The dictionary decides whether a hyphenated word is one token or several. */
async function tokenizeTexts(
    databases: Databases,
    texts: string[],
    lang: Language,
    cache: MatchCache,
): Promise<Clause[][]> {
    const clausesByText = texts.map(splitClauses);
    const compounds = clausesByText.flat().flatMap((clause) => clause.filter(isCompound));
    const listResults = await loadSpellingMatcher(databases, compounds.flatMap(listCompoundSpellings), cache);
    const isKnownWord = (spelling: string): boolean => listResults(spelling).some((result) => result.lang === lang);
    const resolveCompounds = (clause: Clause): Clause =>
        clause.some(isCompound) ? clause.flatMap((token) => resolveCompound(token, isKnownWord)) : clause;
    return clausesByText.map((clauses) => clauses.map(resolveCompounds));
}

/** Detects the language of the whole `text` from a sample of bounded size. */
export async function detectTextLanguage(
    databases: Databases,
    text: string,
    cache: MatchCache = createMatchCache(),
): Promise<Language> {
    const tokens = splitClauses(sampleText(text)).flat();
    const spellings = tokens.map((token) => listCompoundSpellings(token)[0] ?? token.text);
    const listResults = await loadSpellingMatcher(databases, spellings, cache);
    return selectTextLanguage(spellings.map(listResults));
}

/** Returns the glossed tokens of each of `texts`, which are in `lang`. The query count does not grow with them. */
export async function glossTexts(
    databases: Databases,
    texts: string[],
    lang: Language,
    cache: GlossCache = createGlossCache(),
): Promise<GlossedToken[][]> {
    const clausesByText = await tokenizeTexts(databases, texts, lang, cache);
    const allClauses = clausesByText.flat();
    const spellings = allClauses.map((clause) => clause.map((token) => token.text));
    const matches = await matchWords(databases, spellings, cache);
    const phrasesByClause = new Map(allClauses.map((clause, index) => [clause, matches.phrasesByClause[index]]));
    const getMatchedToken = (text: string): MatchedToken => {
        let token = cache.matchedTokens.get(text);
        if (token === undefined) {
            token = createMatchedToken(text, matches.resultsByToken.get(text) ?? [], lang);
            cache.matchedTokens.set(text, token);
        }
        return token;
    };
    return clausesByText.map((clauses) => glossClauses(clauses, { lang, getMatchedToken, phrasesByClause }));
}

/** Detects the language of a sentence or a short `text`, and gives each of its words a range and a gloss. */
export async function glossText(databases: Databases, text: string): Promise<GlossedText> {
    const cache = createGlossCache();
    const lang = await detectTextLanguage(databases, text, cache);
    const [tokens] = await glossTexts(databases, [text], lang, cache);
    return { lang, tokens };
}
