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
function estimateLevels(words: CompiledWord[], getMinLevel: (word: CompiledWord) => Level): CompiledWord[] {
    const tokenLevels = mapTokenLevels(words);
    return words.map((word) => {
        if (word.level !== null) {
            return word;
        }
        const levels = [
            getMinLevel(word),
            ...listTokens(word).map((token) => tokenLevels.get(token) ?? UNKNOWN_WORD_LEVEL),
        ];
        return { ...word, level: LEVELS[Math.max(...levels.map((level) => LEVELS.indexOf(level)))] };
    });
}

/** Easy words do not make an easy phrase: "put off", "come off it". */
function getDefaultLevel({ entries }: CompiledWord): Level {
    return entries[0].pos === "idiom" ? DEFAULT_IDIOM_LEVEL : DEFAULT_PHRASE_LEVEL;
}

/** Gives a level to each phrase among the ranked English `words`. Only one in `listedLevels` can become easy. */
export function gradeEnglishPhrases(words: CompiledWord[], listedLevels: Lexicon["phraseLevels"]): CompiledWord[] {
    const levels = new Map(listedLevels.map((row) => [row.headword, row.level]));
    const applyListedLevel = (word: CompiledWord): CompiledWord =>
        word.level === null ? { ...word, level: levels.get(word.headword) ?? null } : word;
    return estimateLevels(words.map(applyListedLevel), getDefaultLevel);
}

/** Gives a level to each phrase among the ranked Slovak `words`, at least that of its main English translation. */
export function gradeSlovakPhrases(words: CompiledWord[], englishWords: CompiledWord[]): CompiledWord[] {
    const englishLevels = new Map(englishWords.map((word) => [word.headword, word.level]));
    return estimateLevels(words, (word) => {
        const { text } = parseTranslation(word.entries[0].senses[0].translations[0]);
        return englishLevels.get(text) ?? getDefaultLevel(word);
    });
}
