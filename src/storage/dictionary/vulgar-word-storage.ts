import { serializeWordKey, type WordKey } from "@/models/word";
import type { Database } from "@/storage/database";
import { serializeWordKeys, WORDS_BY_KEYS } from "@/storage/dictionary/word-record-storage";

function toLowerCaseKey({ lang, headword }: WordKey): WordKey {
    return { lang, headword: headword.toLowerCase() };
}

/** Returns a function that tests whether one of `wordKeys`, as written or in lowercase, is a bundled vulgar word. */
export async function loadVulgarWordPredicate(
    dictionary: Database,
    wordKeys: WordKey[],
): Promise<(word: WordKey) => boolean> {
    const lowerCaseKeys = wordKeys.filter(({ headword }) => headword !== headword.toLowerCase()).map(toLowerCaseKey);
    const rows = await dictionary.getAllAsync<WordKey>(
        `SELECT words.lang, words.headword FROM ${WORDS_BY_KEYS} WHERE is_vulgar`,
        [serializeWordKeys([...wordKeys, ...lowerCaseKeys])],
    );
    const vulgarKeys = new Set(rows.map((row) => serializeWordKey(toLowerCaseKey(row))));
    return (word) => vulgarKeys.has(serializeWordKey(toLowerCaseKey(word)));
}
