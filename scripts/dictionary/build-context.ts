import type { Language } from "@/models/language";

import type { CompiledWord, Inflector } from "./compiled-word";
import { weighEnglishWords } from "./english/english-frequency";
import { compileEnglishWords } from "./english/english-words";
import { createEnglishInflector } from "./english/inflection";
import { rankWords } from "./frequency";
import type { Lexicon } from "./lexicon/lexicon";
import { assignPhraseLevels } from "./phrase-levels";
import { type CompiledPhrase, compilePhrases } from "./phrases";
import { createGrammarMarker } from "./slovak/grammar-marks";
import { createSlovakInflector } from "./slovak/inflection";
import { reverseSenses } from "./slovak/reversal";
import { weighSlovakWords } from "./slovak/slovak-frequency";
import { compileSlovakWords } from "./slovak/slovak-words";
import type { Sources } from "./sources/sources";

/** The input of every table writer. */
export type BuildContext = {
    dataDirectory: string;
    lexicon: Lexicon;
    /** English words by frequency, then Slovak words by frequency. */
    words: CompiledWord[];
    phrases: CompiledPhrase[];
    inflectors: Record<Language, Inflector>;
    findWord: (lang: Language, headword: string) => CompiledWord | undefined;
};

/** Joins a valid `lexicon` with `sources`. */
export function createBuildContext(dataDirectory: string, lexicon: Lexicon, sources: Sources): BuildContext {
    const { flagsByRoot } = sources.slovakSpelling;
    const getGrammarMarks = createGrammarMarker(lexicon.slovakGrammar, flagsByRoot);
    const inflectors = {
        en: createEnglishInflector(lexicon, sources),
        sk: createSlovakInflector(lexicon, sources.slovakSpelling, getGrammarMarks),
    };

    const englishWords = weighEnglishWords(compileEnglishWords(lexicon, sources, inflectors.en), lexicon, sources);
    const reversedSenses = reverseSenses(englishWords);
    const slovakWords = weighSlovakWords(
        compileSlovakWords({
            writtenSenses: lexicon.slovakSenses,
            reversedSenses,
            englishWords,
            inflect: inflectors.sk,
            getGrammarMarks,
        }),
        reversedSenses,
        sources.slovakFrequencies,
    );

    const importantLevels = new Map(lexicon.importantWords.map((row) => [row.headword, row.level]));
    const words = [
        ...rankWords(englishWords, 1, importantLevels),
        ...rankWords(slovakWords, englishWords.length + 1, new Map()),
    ];
    assignPhraseLevels(words, lexicon.phraseLevels);
    const wordsByHeadword = { en: new Map<string, CompiledWord>(), sk: new Map<string, CompiledWord>() };
    words.forEach((word) => wordsByHeadword[word.lang].set(word.headword, word));
    return {
        dataDirectory,
        lexicon,
        words,
        phrases: compilePhrases(words, lexicon, flagsByRoot),
        inflectors,
        findWord: (lang, headword) => wordsByHeadword[lang].get(headword),
    };
}
