import { splitPhrase } from "@/domain/lookup/phrase-pattern";
import type { PartOfSpeech } from "@/models/part-of-speech";

import type { Pattern } from "../pattern-element";
import { isInfinitive, isReflexivePronoun, listLeadingAdjectives } from "./phrase-structure";
import { isExpressionPos } from "./reversal";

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

/** Lists the word orders in which a multiword Slovak headword occurs. */
export function listSlovakPatterns(headword: string, pos: PartOfSpeech, flagsByRoot: Map<string, string>): Pattern[] {
    const tokens = splitPhrase(headword);
    const verbIndex = tokens.findIndex(isInfinitive);
    if ((pos === "verb" && verbIndex !== -1) || (isExpressionPos(pos) && verbIndex === 0)) {
        return listVerbPatterns(tokens, verbIndex);
    }
    if (pos === "noun") {
        const adjectives = listLeadingAdjectives(tokens, flagsByRoot);
        const [noun, ...complement] = tokens.slice(adjectives.length);
        return [[...adjectives.map((lemma) => ({ lemma, pos: "adj" as const })), { lemma: noun, pos }, ...complement]];
    }
    return [tokens.map((token) => (pos === "adj" && /(ý|ny|[aú]ci)$/.test(token) ? { lemma: token, pos } : token))];
}
