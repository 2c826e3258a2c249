import { normalizeText } from "@/domain/text/search-key";
import { parseTranslation } from "@/domain/text/translation-text";
import { type Level, LEVELS } from "@/models/level";

import { type CompiledWord, listSpellings } from "./compiled-word";
import type { Lexicon } from "./lexicon/lexicon";

const DEFAULT_PHRASE_LEVEL: Level = "B1";
const DEFAULT_IDIOM_LEVEL: Level = "B2";
const UNKNOWN_WORD_LEVEL: Level = "C2";

function listTokens({ headword }: CompiledWord): string[] {
    return normalizeText(headword).replace(/'s\b/g, "").split(" ");
}

/** Maps each token of a phrase among `words` to the level of the commonest word that has that form. */
function mapTokenLevels(words: CompiledWord[]): Map<string, Level> {
    const tokens = new Set(words.filter(({ level }) => level === null).flatMap(listTokens));
    const levels = new Map<string, Level>();
    for (const { headword, entries, level } of words) {
        if (level === null || level === UNKNOWN_WORD_LEVEL) {
            continue;
        }
        const spellings = listSpellings(headword.toLowerCase(), entries);
        spellings.filter((text) => tokens.has(text) && !levels.has(text)).forEach((text) => levels.set(text, level));
    }
    return levels;
}

/** Gives each word without a level that of its hardest token, and at least the result of `getMinLevel`. */
function estimateLevels(words: CompiledWord[], getMinLevel: (word: CompiledWord) => Level): void {
    const tokenLevels = mapTokenLevels(words);
    for (const word of words.filter(({ level }) => level === null)) {
        const levels = listTokens(word).map((token) => tokenLevels.get(token) ?? UNKNOWN_WORD_LEVEL);
        word.level = LEVELS[Math.max(...[getMinLevel(word), ...levels].map((level) => LEVELS.indexOf(level)))];
    }
}

/** Easy words do not make an easy phrase: "put off", "come off it". */
function getDefaultLevel({ entries }: CompiledWord): Level {
    return entries[0].pos === "idiom" ? DEFAULT_IDIOM_LEVEL : DEFAULT_PHRASE_LEVEL;
}

/**
 * Applies `listedLevels`, which replace frequency bands, and sets the level of each word that has none. An English
 * phrase is easy only if it is listed, and a Slovak one is at least as hard as its main translation.
 */
export function assignPhraseLevels(words: CompiledWord[], listedLevels: Lexicon["phraseLevels"]): void {
    const englishWords = words.filter(({ lang }) => lang === "en");
    const slovakWords = words.filter(({ lang }) => lang === "sk");
    const levels = new Map(listedLevels.map((row) => [row.headword, row.level]));
    for (const word of englishWords.filter(({ isImportant }) => !isImportant)) {
        word.level = levels.get(word.headword) ?? word.level;
    }
    estimateLevels(englishWords, getDefaultLevel);

    const englishLevels = new Map(englishWords.map((word) => [word.headword, word.level]));
    estimateLevels(slovakWords, (word) => {
        const { text } = parseTranslation(word.entries[0].senses[0].translations[0]);
        return englishLevels.get(text) ?? getDefaultLevel(word);
    });
}
