import { splitPhrase } from "@/domain/lookup/phrase-pattern";
import type { PartOfSpeech } from "@/models/part-of-speech";

import type { Pattern } from "../pattern-element";
import { countLeadingAdverbs, isInfinitive, isReflexivePronoun, listLeadingAdjectives } from "./phrase-structure";
import { isExpressionPos } from "./reversal";

type Morphology = { flagsByRoot: Map<string, string>; casesByPlural: Map<string, string[]> };

/** "rád" agrees with the subject: "má rada", "máme radi". */
function toComplementElement(token: string): Pattern[number] {
    return token === "rád" ? { lemma: token, pos: "adj" } : token;
}

/** "sa" and "si" take the second position of a clause, so they follow the verb or precede it at a distance. */
function listVerbPatterns(tokens: string[], verbIndex: number): Pattern[] {
    const pronoun = tokens.find(isReflexivePronoun);
    const head: Pattern = [
        ...tokens.slice(0, verbIndex).filter((token) => token !== pronoun),
        { lemma: tokens[verbIndex], pos: "verb" },
    ];
    const complement = tokens
        .slice(verbIndex + 1)
        .filter((token) => token !== pronoun)
        .map(toComplementElement);
    const tail = complement.length > 0 ? ["<clitics>", ...complement] : [];
    if (pronoun === undefined) {
        return [[...head, ...tail]];
    }
    const [firstElement, ...otherElements] = head;
    return [
        [firstElement, "<auxiliaries>", pronoun, ...otherElements, ...tail],
        [pronoun, "<gap>", ...head, ...tail],
    ];
}

/** A plural head noun is no lemma, so each of its cases gets a pattern: "osobných údajov". */
function listNounPatterns(tokens: string[], { flagsByRoot, casesByPlural }: Morphology): Pattern[] {
    const adverbCount = countLeadingAdverbs(tokens, flagsByRoot);
    const adjectives = listLeadingAdjectives(tokens.slice(adverbCount), flagsByRoot);
    const modifiers = [...tokens.slice(0, adverbCount), ...adjectives.map((lemma) => ({ lemma, pos: "adj" as const }))];
    const [noun, ...complement] = tokens.slice(modifiers.length);
    const heads: Pattern = [{ lemma: noun, pos: "noun" }, ...(casesByPlural.get(noun) ?? [])];
    return heads.map((head) => [...modifiers, head, ...complement]);
}

/** Lists the word orders in which a multiword Slovak headword occurs. */
export function listSlovakPatterns(headword: string, pos: PartOfSpeech, morphology: Morphology): Pattern[] {
    const tokens = splitPhrase(headword);
    const verbIndex = tokens.findIndex(isInfinitive);
    if ((pos === "verb" && verbIndex !== -1) || (isExpressionPos(pos) && verbIndex === 0)) {
        return listVerbPatterns(tokens, verbIndex);
    }
    if (pos === "noun") {
        return listNounPatterns(tokens, morphology);
    }
    return [tokens.map((token) => (pos === "adj" && /(ý|ny|[aú]ci)$/.test(token) ? { lemma: token, pos } : token))];
}
