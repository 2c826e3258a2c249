import { filterFlags } from "./affix-flags";

/** Maps the nominative ending of an adjective in any gender or number to the endings that its lemma may have. */
const ADJECTIVE_ENDINGS: [ending: RegExp, lemmaEnding: string][] = [
    [/[ýáéí]$/, "ý"],
    [/(í|ia|ie)$/, "í"],
    [/[yae]$/, "y"],
    [/[iae]$/, "i"],
    [/(?<=ov|in)[aoe]?$/, ""],
];
const SOFT_ADJECTIVE_SUFFIX = /(ací|iaci|júci|duci)$/;
const ADVERB_ENDING = /(ne|ovo)$/;

/** Tests whether `token` is "sa" or "si". */
export function isReflexivePronoun(token: string | undefined): boolean {
    return token === "sa" || token === "si";
}

/** Removes "sa" or "si" from after the first word of `phrase`. */
export function removeReflexivePronoun(phrase: string): string {
    return phrase.replace(/ s[ai](?= |$)/, "");
}

/** Tests whether `token` has the ending of an infinitive. */
export function isInfinitive(token: string): boolean {
    return token.endsWith("ť") && !token.endsWith("osť");
}

function findAdjectiveLemma(token: string, flagsByRoot: Map<string, string>): string | undefined {
    const lemmas = ADJECTIVE_ENDINGS.filter(([ending]) => ending.test(token)).map(([ending, lemmaEnding]) =>
        token.toLowerCase().replace(ending, lemmaEnding),
    );
    const listedLemma = lemmas.find((lemma) => filterFlags(flagsByRoot.get(lemma) ?? "", ["adj"]) !== "");
    const softLemma = lemmas.find((lemma) => SOFT_ADJECTIVE_SUFFIX.test(lemma));
    return listedLemma ?? softLemma ?? (/[ýáé]$/.test(token) ? lemmas[0] : undefined);
}

/** Lists the lemmas of the adjectives that start a noun phrase. The token after them is the head noun. */
export function listLeadingAdjectives(tokens: string[], flagsByRoot: Map<string, string>): string[] {
    const lemma = tokens.length > 1 ? findAdjectiveLemma(tokens[0], flagsByRoot) : undefined;
    return lemma === undefined ? [] : [lemma, ...listLeadingAdjectives(tokens.slice(1), flagsByRoot)];
}

/** Counts the adverbs before the first adjective of a noun phrase: two in "samostatne zárobkovo činná osoba". */
export function countLeadingAdverbs(tokens: string[], flagsByRoot: Map<string, string>): number {
    const adverbCount = tokens.findIndex((token) => !ADVERB_ENDING.test(token));
    const startsWithAdjective = (index: number): boolean =>
        listLeadingAdjectives(tokens.slice(index), flagsByRoot).length > 0;
    return adverbCount > 0 && !startsWithAdjective(0) && startsWithAdjective(adverbCount) ? adverbCount : 0;
}
