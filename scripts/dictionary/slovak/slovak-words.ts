import { parseTranslation } from "@/domain/text/translation-text";
import { findWordRange } from "@/domain/text/word-range";
import type { Example } from "@/models/word-detail";
import { groupBy } from "@/utils/collections";

import {
    type CompiledSense,
    type Inflector,
    listSpellings,
    type UnrankedWord,
    type WeightedWord,
} from "../compiled-word";
import type { Lexicon } from "../lexicon/lexicon";
import type { GrammarMarker } from "./grammar-marks";
import { listMarginalTranslations } from "./marginal-senses";
import type { ReversedSense } from "./reversal";
import { mergeSlovakSenses, type SlovakSense } from "./slovak-senses";

type SlovakInputs = {
    writtenSenses: Lexicon["slovakSenses"];
    reversedSenses: Map<string, ReversedSense[]>;
    englishWords: WeightedWord[];
    inflect: Inflector;
    getGrammarMarks: GrammarMarker;
};

type HeadwordLocator = (sentence: string) => Example["headwordRange"];

function reverseExamples({ englishSense }: ReversedSense, locateHeadword: HeadwordLocator): Example[] {
    return englishSense.examples.flatMap(({ text, translation }) => {
        const headwordRange = translation === null ? null : locateHeadword(translation);
        return translation === null || headwordRange === null
            ? []
            : { text: translation, translation: text, headwordRange };
    });
}

/** Takes the main translation of each English antonym, in the sense that points back to the English word. */
function listAntonyms(sense: ReversedSense, englishWords: Map<string, WeightedWord>): string[] {
    return sense.englishSense.antonyms.flatMap((antonym) => {
        const antonymSenses = englishWords.get(antonym)?.entries.find(({ pos }) => pos === sense.pos)?.senses ?? [];
        const oppositeSense = antonymSenses.find(({ antonyms }) => antonyms.includes(sense.englishHeadword));
        return oppositeSense ? parseTranslation(oppositeSense.translations[0]).text : [];
    });
}

function compileSense(
    sense: SlovakSense,
    locateHeadword: HeadwordLocator,
    englishWords: Map<string, WeightedWord>,
): CompiledSense {
    const { translations, definition, labels, sharedSenses } = sense;
    return {
        translations,
        definition,
        labels,
        examples: sharedSenses.flatMap((sharedSense) => reverseExamples(sharedSense, locateHeadword)).slice(0, 1),
        synonyms: sharedSenses.flatMap(({ englishSense }) =>
            englishSense.translations.map((notation) => parseTranslation(notation).text),
        ),
        antonyms: sharedSenses.flatMap((sharedSense) => listAntonyms(sharedSense, englishWords)),
    };
}

/** Builds the Slovak side from the senses written from Slovak and the reversed English senses. */
export function compileSlovakWords(inputs: SlovakInputs): UnrankedWord[] {
    const writtenRows = groupBy(inputs.writtenSenses, (row) => row.headword);
    const englishWords = new Map(inputs.englishWords.map((word) => [word.headword, word]));
    return [...new Set([...writtenRows.keys(), ...inputs.reversedSenses.keys()])].map((headword) => {
        const senses = mergeSlovakSenses(writtenRows.get(headword) ?? [], inputs.reversedSenses.get(headword) ?? []);
        const entries = Array.from(
            groupBy(senses, (sense) => sense.pos),
            ([pos, entrySenses]) => {
                const inflection = inputs.inflect(headword, pos);
                const locateHeadword: HeadwordLocator = (sentence) =>
                    findWordRange(sentence, listSpellings(headword, [inflection]));
                return {
                    pos,
                    grammarMarks: inputs.getGrammarMarks(headword, pos),
                    ...inflection,
                    senses: entrySenses.map((sense) => ({
                        ...compileSense(sense, locateHeadword, englishWords),
                        marginalTranslations: listMarginalTranslations(sense, senses),
                    })),
                };
            },
        );
        return { lang: "sk", headword, ipa: null, variants: [], isVariant: false, entries };
    });
}
