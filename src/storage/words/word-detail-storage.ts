import { convertUserEntry } from "@/domain/editor/user-entry-view";
import { mergeEntries } from "@/domain/lookup/word-record";
import { getOtherLanguage, type Language } from "@/models/language";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { toWordKey, type WordKey } from "@/models/word";
import type { Entry, Translation, WordDetail } from "@/models/word-detail";
import type { Databases } from "@/storage/database";
import { type BundledWord, getBundledWord } from "@/storage/dictionary/bundled-word-storage";
import { findGrammarMarks } from "@/storage/dictionary/grammar-mark-storage";
import { findUserEntries } from "@/storage/user/user-entry-storage";
import { loadSummarizer } from "@/storage/words/word-summary-storage";
import { groupBy } from "@/utils/collections";

const EMPTY_WORD: BundledWord = {
    ipa: null,
    level: null,
    isImportant: false,
    entries: [],
    variants: [],
    falseFriend: null,
    phrases: [],
};

/** Completes each translation from its own entry in `lang`. */
async function linkTranslations({ dictionary, user }: Databases, entries: Entry[], lang: Language): Promise<Entry[]> {
    const translations = entries.flatMap((entry) => entry.senses).flatMap((sense) => sense.translations);
    const wordKeys = [...new Set(translations.map(({ text }) => text))].map((headword) => ({ lang, headword }));
    const [bundledTargets, userTargets] = await Promise.all([
        findGrammarMarks(dictionary, wordKeys),
        findUserEntries(user, wordKeys),
    ]);
    const headwords = new Set([...bundledTargets, ...userTargets].map((target) => target.headword));
    const targetsByHeadword = groupBy(bundledTargets, (target) => target.headword);
    const linkTranslation = (translation: Translation, pos: PartOfSpeech): Translation => ({
        ...translation,
        grammarMarks: targetsByHeadword.get(translation.text)?.find((target) => target.pos === pos)?.grammarMarks ?? [],
        hasEntry: headwords.has(translation.text),
    });
    return entries.map((entry) => ({
        ...entry,
        senses: entry.senses.map((sense) => ({
            ...sense,
            translations: sense.translations.map((translation) => linkTranslation(translation, entry.pos)),
        })),
    }));
}

/** Reads a word with its user entries applied; null when neither database defines it. */
export async function getWordDetail(databases: Databases, wordKey: WordKey): Promise<WordDetail | null> {
    const [bundledWord, userEntries] = await Promise.all([
        getBundledWord(databases.dictionary, wordKey),
        findUserEntries(databases.user, [wordKey]),
    ]);
    if (bundledWord === null && userEntries.length === 0) {
        return null;
    }
    const word = bundledWord ?? EMPTY_WORD;
    const mergedEntries = mergeEntries(
        word.entries,
        userEntries.map((entry) => convertUserEntry(entry, word.entries)),
    );
    const [entries, summarize] = await Promise.all([
        linkTranslations(databases, mergedEntries, getOtherLanguage(wordKey.lang)),
        loadSummarizer(databases.user, word.phrases),
    ]);
    return { ...toWordKey(wordKey), ...word, entries, phrases: word.phrases.map(summarize) };
}
