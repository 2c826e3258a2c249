import { listDeletionKeys, listOutlineKeys, MAX_COMMON_WORD_RANK, toPhoneticKey } from "@/domain/lookup/typo-keys";
import { toSearchKey } from "@/domain/text/search-key";

import { type CompiledWord, sortById } from "../compiled-word";
import { removeReflexivePronoun } from "../slovak/phrase-structure";
import { insertRows, type TableWriter } from "./table-writer";

const MAX_DELETION_KEY_RANK = 35_000;

// `word_ids` is a JSON array, or a single id, which `json_each` reads alike.
const SCHEMA = "CREATE TABLE typo_keys (typo_key TEXT PRIMARY KEY, word_ids TEXT NOT NULL) WITHOUT ROWID";

/** To save space, a rare word has fewer keys: it is found only by its headword and with the right first letter. */
function listTypoKeys(word: CompiledWord): string[] {
    const { searchKey } = word;
    if (word.isVulgar || searchKey.split(" ").length > 2) {
        return [];
    }
    const phoneticKeys = word.lang === "en" ? [toPhoneticKey(searchKey)] : [];
    if (removeReflexivePronoun(word.headword).includes(" ") || word.frequencyRank > MAX_DELETION_KEY_RANK) {
        return phoneticKeys;
    }
    if (word.frequencyRank > MAX_COMMON_WORD_RANK) {
        return [...listDeletionKeys(searchKey).filter((key) => key[0] === searchKey[0]), ...phoneticKeys];
    }
    if (word.lang === "sk") {
        return listDeletionKeys(searchKey);
    }
    const spellings = [searchKey, ...word.entries.flatMap((entry) => entry.displayForms.map(toSearchKey))];
    return spellings.flatMap((spelling) => [
        ...listDeletionKeys(spelling),
        toPhoneticKey(spelling),
        ...listOutlineKeys(spelling),
    ]);
}

/** Writes the index of typo corrections. */
export const writeTypoTables: TableWriter = (connection, { words }) => {
    const wordIdsByKey = new Map<string, number[]>();
    for (const word of sortById(words)) {
        for (const key of new Set(listTypoKeys(word))) {
            const wordIds = wordIdsByKey.get(key) ?? [];
            wordIds.push(word.id);
            wordIdsByKey.set(key, wordIds);
        }
    }
    const rows = [...wordIdsByKey.keys()].sort().map((key) => {
        const wordIds = wordIdsByKey.get(key) ?? [];
        return [key, JSON.stringify(wordIds.length === 1 ? wordIds[0] : wordIds)];
    });
    connection.exec(SCHEMA);
    insertRows(connection, "typo_keys", rows);
};
