import { mergeEntries } from "@/domain/lookup/word-record";
import { selectTranslation, type StudyWord } from "@/domain/study/study-word";
import { joinPronunciations } from "@/domain/text/pronunciation";
import { getOtherLanguage, type Language } from "@/models/language";
import type { UserEntry } from "@/models/user-entry";
import { serializeWordKey, type WordKey } from "@/models/word";
import type { Databases } from "@/storage/database";
import { findWordRelations, type WordRelations } from "@/storage/dictionary/word-relation-storage";
import { findUserEntries } from "@/storage/user/user-entry-storage";
import { groupBy, uniqueBy } from "@/utils/collections";

type MergedWord = StudyWord & { isVulgar: boolean };

function serializeHeadwords(lang: Language, headwords: string[]): string[] {
    return headwords.map((headword) => serializeWordKey({ lang, headword }));
}

function mapPronunciations({ entries, heteronymSenses, ipa }: WordRelations): StudyWord["pronunciations"] {
    return Object.fromEntries(
        entries.map(({ pos }) => [
            pos,
            joinPronunciations(heteronymSenses.filter((sense) => sense.pos === pos)) ?? ipa,
        ]),
    );
}

function mergeWord(
    { lang, headword }: WordKey,
    bundledWord: WordRelations | undefined,
    userEntries: UserEntry[],
): MergedWord | null {
    const entries = mergeEntries(bundledWord?.entries ?? [], userEntries);
    if (entries.length === 0) {
        return null;
    }
    const translations = [...(bundledWord?.translations ?? []), ...userEntries.flatMap((entry) => entry.meanings)];
    const relatedWords = [
        headword,
        ...(bundledWord?.relatedWords ?? []),
        ...userEntries.flatMap((entry) => [...entry.synonyms, ...entry.antonyms]),
    ];
    return {
        lang,
        headword,
        pos: entries[0].pos,
        level: bundledWord?.level ?? null,
        pronunciations: bundledWord ? mapPronunciations(bundledWord) : {},
        falseFriend: bundledWord?.falseFriend ?? null,
        isVulgar: bundledWord?.isVulgar ?? false,
        meanings: Object.fromEntries(entries.map((entry) => [entry.pos, entry.meanings])),
        relatedKeys: new Set([
            ...serializeHeadwords(lang, relatedWords),
            ...serializeHeadwords(getOtherLanguage(lang), translations),
        ]),
        definitionWords: bundledWord?.definitionWords ?? [],
    };
}

async function findMergedWords({ dictionary, user }: Databases, wordKeys: WordKey[]): Promise<Map<string, MergedWord>> {
    const distinctKeys = uniqueBy(wordKeys, serializeWordKey);
    const [bundledWords, userEntries] = await Promise.all([
        findWordRelations(dictionary, distinctKeys),
        findUserEntries(user, distinctKeys),
    ]);
    const bundledWordsByKey = new Map(bundledWords.map((word) => [serializeWordKey(word), word]));
    const userEntriesByKey = groupBy(userEntries, serializeWordKey);
    return new Map(
        distinctKeys.flatMap((wordKey) => {
            const key = serializeWordKey(wordKey);
            const word = mergeWord(wordKey, bundledWordsByKey.get(key), userEntriesByKey.get(key) ?? []);
            return word ? [[key, word]] : [];
        }),
    );
}

function getTranslationKey(word: StudyWord): WordKey {
    return { lang: getOtherLanguage(word.lang), headword: selectTranslation(word) ?? word.headword };
}

/**
 * Reads the words among `wordKeys` that are defined and not vulgar, by serialized key, with user entries applied.
 * The two sides of the dictionary are asymmetric, so a word also inherits the relations of its translation.
 */
export async function findStudyWords(databases: Databases, wordKeys: WordKey[]): Promise<Map<string, StudyWord>> {
    const words = [...(await findMergedWords(databases, wordKeys)).values()];
    const translationKeys = words.map(getTranslationKey);
    const translations = await findMergedWords(databases, translationKeys);
    return new Map(
        words.flatMap((word, index) => {
            const translation = translations.get(serializeWordKey(translationKeys[index]));
            if (word.isVulgar || translation?.isVulgar) {
                return [];
            }
            const relatedKeys = new Set([...word.relatedKeys, ...(translation?.relatedKeys ?? [])]);
            const definitionWords = [...word.definitionWords, ...(translation?.definitionWords ?? [])];
            return [[serializeWordKey(word), { ...word, relatedKeys, definitionWords }]];
        }),
    );
}
