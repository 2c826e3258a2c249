import { splitPhrase } from "@/domain/lookup/phrase-pattern";
import { parseTranslation } from "@/domain/text/translation-text";

import type { CompiledEntry, CompiledWord } from "./compiled-word";
import { listEnglishPatterns } from "./english/english-patterns";
import type { Lexicon } from "./lexicon/lexicon";
import type { Pattern } from "./pattern-element";
import { isInfinitive } from "./slovak/phrase-structure";
import { mapPluralCases } from "./slovak/plural-cases";
import { listSlovakPatterns } from "./slovak/slovak-patterns";

export type CompiledPhrase = { word: CompiledWord; pattern: Pattern; isNegated: boolean };

function mapVerbLemmas(words: CompiledWord[]): Map<string, string> {
    const verbs = words.filter(({ lang, entries }) => lang === "en" && entries.some(({ pos }) => pos === "verb"));
    const presentForms = verbs.flatMap(({ headword, entries }) =>
        entries[0].paradigms
            .flat()
            .filter(({ kind }) => kind === "present")
            .map(({ text }) => [text, headword] as const),
    );
    return new Map([...presentForms, ...verbs.map(({ headword }) => [headword, headword] as const)]);
}

/** English does not mark the infinitive, but the Slovak translation does. */
function isCitedAsInfinitive({ pos, senses }: CompiledEntry): boolean {
    return (
        pos === "verb" ||
        senses[0].translations.some((notation) =>
            splitPhrase(parseTranslation(notation).text).slice(0, 3).some(isInfinitive),
        )
    );
}

/** Compiles the patterns of every multiword headword, and of negated multiword forms such as "nie je". */
export function compilePhrases(
    words: CompiledWord[],
    lexicon: Lexicon,
    flagsByRoot: Map<string, string>,
): CompiledPhrase[] {
    const verbLemmas = mapVerbLemmas(words);
    const casesByPlural = mapPluralCases(words);
    const intransitivePhrases = new Set(lexicon.intransitivePhrases.map((row) => row.headword));
    const listPatterns = ({ lang, headword }: CompiledWord, entry: CompiledEntry): Pattern[] => {
        if (lang === "sk") {
            return listSlovakPatterns(headword, entry.pos, { flagsByRoot, casesByPlural });
        }
        const phrase = { headword, pos: entry.pos, isInfinitive: isCitedAsInfinitive(entry) };
        const [mainPattern, ...otherPatterns] = listEnglishPatterns(phrase, verbLemmas);
        // Before an object the particle is a preposition: "it comes to us" is not "come to".
        return [intransitivePhrases.has(headword) ? [...mainPattern, "<no-object>"] : mainPattern, ...otherPatterns];
    };

    return words.flatMap((word): CompiledPhrase[] => {
        if (splitPhrase(word.headword).length > 1) {
            return word.entries
                .flatMap((entry) => listPatterns(word, entry))
                .map((pattern) => ({ word, pattern, isNegated: false }));
        }
        return word.entries
            .flatMap((entry) => entry.paradigms)
            .flatMap((forms) => forms.filter((form) => form.isNegated && form.text.includes(" ")))
            .map(({ text, isNegated }) => ({ word, pattern: splitPhrase(text), isNegated }));
    });
}
