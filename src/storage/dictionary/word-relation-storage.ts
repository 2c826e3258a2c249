import type { WordRecord } from "@/domain/lookup/word-record";
import { parseTranslation } from "@/domain/text/translation-text";
import type { PartOfSpeech } from "@/models/part-of-speech";
import type { WordKey } from "@/models/word";
import type { FalseFriend } from "@/models/word-detail";
import type { Database } from "@/storage/database";
import { parseGroups, parseList } from "@/storage/dictionary/list-column";
import {
    parseWordRecord,
    serializeWordKeys,
    WORD_RECORD,
    WORDS_BY_KEYS,
} from "@/storage/dictionary/word-record-storage";

export type WordRelations = WordRecord & {
    ipa: string | null;
    /** The pronunciation of every sense of a heteronym; empty for any other word. */
    heteronymSenses: { pos: PartOfSpeech; ipa: string }[];
    isVulgar: boolean;
    falseFriend: FalseFriend | null;
    /** The translations of every sense, and the words of the other language that translate to this one. */
    translations: string[];
    /** The synonyms and antonyms of every entry. */
    relatedWords: string[];
    /** The words of the definitions of the first three senses. */
    definitionWords: string[];
};

type RelationRow = {
    key_index: number;
    record: string;
    ipa: string | null;
    heteronym_senses: string;
    is_vulgar: number;
    false_friend: string | null;
    translations: string;
    reverse_translations: string | null;
    related_words: string;
    definitions: string | null;
};

const SELECT_RELATIONS = `
    SELECT word_key.key AS key_index, ${WORD_RECORD} AS record, ipa, is_vulgar, false_friend,
        (SELECT json_group_array(json_object('pos', pos, 'ipa', ipa)) FROM heteronym_senses WHERE word_id = words.id)
            AS heteronym_senses,
        (SELECT group_concat(translations, '|') FROM senses WHERE word_id = words.id) AS translations,
        (SELECT headwords FROM reverse_translations WHERE word_id = words.id) AS reverse_translations,
        (SELECT group_concat(synonyms || '|' || antonyms, '|') FROM entries WHERE word_id = words.id) AS related_words,
        (SELECT group_concat(text, ' ') FROM senses JOIN definitions ON definitions.id = definition_id
            WHERE word_id = words.id AND sense_index < 3) AS definitions
    FROM ${WORDS_BY_KEYS}`;

/**
 * Reads the bundled words among `wordKeys` with every word that their entries point to.
 * A headword may be a summary meaning with a hint, such as "prísť (o)"; its result keeps that spelling.
 */
export async function findWordRelations(dictionary: Database, wordKeys: WordKey[]): Promise<WordRelations[]> {
    const plainKeys = wordKeys.map(({ lang, headword }) => ({ lang, headword: parseTranslation(headword).text }));
    const rows = await dictionary.getAllAsync<RelationRow>(SELECT_RELATIONS, [serializeWordKeys(plainKeys)]);
    return rows.map((row) => ({
        ...parseWordRecord(row.record),
        headword: wordKeys[row.key_index].headword,
        ipa: row.ipa,
        heteronymSenses: JSON.parse(row.heteronym_senses),
        isVulgar: row.is_vulgar === 1,
        falseFriend: row.false_friend === null ? null : JSON.parse(row.false_friend),
        translations: [
            ...parseGroups(row.translations)
                .flat()
                .map((notation) => parseTranslation(notation).text),
            ...parseList(row.reverse_translations ?? ""),
        ],
        relatedWords: parseGroups(row.related_words).flat(),
        definitionWords: row.definitions?.split(/\W+/) ?? [],
    }));
}
