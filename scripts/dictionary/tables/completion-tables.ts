import {
    hasTypedDiacritics,
    MAX_SCANNED_COMPLETION_COUNT,
    PRECOMPUTED_COMPLETION_COUNT,
} from "@/domain/lookup/completions";
import { normalizeText } from "@/domain/text/search-key";
import { groupBy } from "@/utils/collections";

import { insertRows, type TableWriter } from "./table-writer";

// `word_ids` is a JSON array, best completion first.
const SCHEMA = "CREATE TABLE completions (prefix TEXT PRIMARY KEY, word_ids TEXT NOT NULL) WITHOUT ROWID";

type Completion = { id: number; text: string; searchKey: string };

/** `completions` are the words whose search key starts with that of `prefix`, best first. */
function toRow(prefix: string, completions: Completion[]): string[] {
    const wordIds: number[] = [];
    for (let index = 0; index < completions.length && wordIds.length < PRECOMPUTED_COMPLETION_COUNT; index++) {
        if (hasTypedDiacritics(prefix, completions[index].text)) {
            wordIds.push(completions[index].id);
        }
    }
    return [prefix, JSON.stringify(wordIds)];
}

/** Lists the rows of the prefixes of `prefixLength` or more letters, in each spelling that a headword has. */
function listRows(completions: Completion[], prefixLength: number): string[][] {
    const groups = groupBy(
        completions.filter(({ searchKey }) => searchKey.length >= prefixLength),
        ({ searchKey }) => searchKey.slice(0, prefixLength),
    );
    return [...groups]
        .filter(([, group]) => group.length > MAX_SCANNED_COMPLETION_COUNT)
        .flatMap(([searchKey, group]) => {
            const prefixes = new Set([searchKey, ...group.map(({ text }) => text.slice(0, prefixLength))]);
            // A normalized query never ends in a space.
            const rows = searchKey.endsWith(" ") ? [] : Array.from(prefixes, (prefix) => toRow(prefix, group));
            return [...rows, ...listRows(group, prefixLength + 1)];
        });
}

/** Writes the best completions of every prefix that has too many to scan. */
export const writeCompletionTables: TableWriter = (connection, { words }) => {
    const completions = [...words]
        .sort(
            (left, right) => Number(left.isVulgar) - Number(right.isVulgar) || left.frequencyRank - right.frequencyRank,
        )
        .map(({ id, headword, searchKey }) => ({ id, text: normalizeText(headword), searchKey }));
    connection.exec(SCHEMA);
    insertRows(connection, "completions", listRows(completions, 1));
};
