import { parseTranslation } from "@/domain/text/translation-text";
import { getOtherLanguage } from "@/models/language";
import type { Settings } from "@/models/settings";
import type { WordKey, WordSummary } from "@/models/word";
import type { Database, Databases } from "@/storage/database";
import { countImportantWords } from "@/storage/dictionary/important-word-storage";
import { loadVulgarWordPredicate } from "@/storage/dictionary/vulgar-word-storage";
import { getWordSummaries } from "@/storage/words/word-summary-storage";
import { createSeededRandom, shuffleItems } from "@/utils/random";

type SourceList = Settings["wallpaper"]["sourceList"];
export type WallpaperWord = { headword: string; meaning: string };

/** `isFallback` is true when important words replace a list that has no word to show. */
export type WallpaperWords = { words: WallpaperWord[]; isFallback: boolean };

const MAX_WORD_COUNT = 300;
const MAX_MEANING_COUNT = 2;

const SELECT_NEWEST_WORDS = {
    favorites: "SELECT lang, headword FROM favorites ORDER BY added_at DESC LIMIT ?",
    history: "SELECT lang, headword FROM history GROUP BY lang, headword ORDER BY max(viewed_at) DESC LIMIT ?",
    custom: "SELECT lang, headword FROM user_entries GROUP BY lang, headword ORDER BY max(updated_at) DESC LIMIT ?",
};

/** The sample depends on the month alone, so that a sync does not replace the word on screen. */
async function sampleImportantWords(dictionary: Database, now: Date): Promise<WordKey[]> {
    const indexes = Array.from({ length: await countImportantWords(dictionary) }, (_, index) => index);
    const random = createSeededRandom(now.getFullYear() * 12 + now.getMonth());
    return dictionary.getAllAsync<WordKey>(
        `SELECT lang, headword FROM json_each(?) AS sample
        CROSS JOIN important_words ON position = sample.value CROSS JOIN words ON words.id = word_id`,
        [JSON.stringify(shuffleItems(indexes, random).slice(0, MAX_WORD_COUNT))],
    );
}

function listVisibleWords(word: WordSummary): WordKey[] {
    const lang = getOtherLanguage(word.lang);
    const translations = word.meanings.slice(0, MAX_MEANING_COUNT).map(parseTranslation);
    return [word, ...translations.map(({ text }) => ({ lang, headword: text }))];
}

/** Leaves out a word that has no meaning, is vulgar, or would be shown with a vulgar meaning. */
async function toWallpaperWords(databases: Databases, wordKeys: WordKey[]): Promise<WallpaperWord[]> {
    const words = await getWordSummaries(databases, wordKeys);
    const isVulgar = await loadVulgarWordPredicate(databases.dictionary, words.flatMap(listVisibleWords));
    return words
        .filter((word) => word.meanings.length > 0 && !listVisibleWords(word).some(isVulgar))
        .map(({ headword, meanings }) => ({ headword, meaning: meanings.slice(0, MAX_MEANING_COUNT).join(", ") }));
}

/** Lists the words that the wallpaper shows: the newest of `sourceList`, or else a sample of the important words. */
export async function listWallpaperWords(
    databases: Databases,
    sourceList: SourceList,
    now: Date,
): Promise<WallpaperWords> {
    if (sourceList !== "important") {
        const wordKeys = await databases.user.getAllAsync<WordKey>(SELECT_NEWEST_WORDS[sourceList], [MAX_WORD_COUNT]);
        const words = await toWallpaperWords(databases, wordKeys);
        if (words.length > 0) {
            return { words, isFallback: false };
        }
    }
    const words = await toWallpaperWords(databases, await sampleImportantWords(databases.dictionary, now));
    return { words, isFallback: sourceList !== "important" };
}
