import { glossClauses } from "@/domain/glossing/clause-glossing";
import type { GlossedToken } from "@/domain/glossing/glossed-token";
import { sampleText, selectTextLanguage } from "@/domain/glossing/text-language";
import { type Clause, listCompoundSpellings, resolveCompound, splitClauses } from "@/domain/glossing/tokenization";
import type { Language } from "@/models/language";
import type { LookupResult } from "@/models/lookup";
import type { Databases } from "@/storage/database";
import { matchBatch } from "@/storage/glossing/batch-match-storage";
import { matchWords } from "@/storage/words/word-match-storage";

export type GlossedText = { lang: Language; tokens: GlossedToken[] };

async function matchSpellings(databases: Databases, spellings: string[]): Promise<Map<string, LookupResult[]>> {
    if (spellings.length === 0) {
        return new Map();
    }
    const clauses = Array.from(new Set(spellings), (spelling) => [spelling]);
    return (await matchWords(databases, clauses)).resultsByToken;
}

/** Splits each of `texts` into clauses. The dictionary decides whether a hyphenated word is one token or several. */
async function tokenizeTexts(databases: Databases, texts: string[], lang: Language): Promise<Clause[][]> {
    const clausesByText = texts.map(splitClauses);
    const resultsBySpelling = await matchSpellings(databases, clausesByText.flat(2).flatMap(listCompoundSpellings));
    const isKnownWord = (spelling: string): boolean =>
        resultsBySpelling.get(spelling)?.some((result) => result.lang === lang) ?? false;
    return clausesByText.map((clauses) =>
        clauses.map((clause) => clause.flatMap((token) => resolveCompound(token, isKnownWord))),
    );
}

/** Detects the language of the whole `text` from a sample of bounded size. */
export async function detectTextLanguage(databases: Databases, text: string): Promise<Language> {
    const tokens = splitClauses(sampleText(text)).flat();
    const spellings = tokens.map((token) => listCompoundSpellings(token)[0] ?? token.text);
    const resultsBySpelling = await matchSpellings(databases, spellings);
    return selectTextLanguage(spellings.map((spelling) => resultsBySpelling.get(spelling) ?? []));
}

/** Returns the glossed tokens of each of `texts`, which are in `lang`. The query count does not grow with them. */
export async function glossTexts(databases: Databases, texts: string[], lang: Language): Promise<GlossedToken[][]> {
    const clausesByText = await tokenizeTexts(databases, texts, lang);
    const matches = await matchBatch(databases, clausesByText.flat(), lang);
    return clausesByText.map((clauses) => glossClauses(clauses, matches));
}

/** Detects the language of a sentence or a short `text`, and gives each of its words a range and a gloss. */
export async function glossText(databases: Databases, text: string): Promise<GlossedText> {
    const lang = await detectTextLanguage(databases, text);
    const [tokens] = await glossTexts(databases, [text], lang);
    return { lang, tokens };
}
