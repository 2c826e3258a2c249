import type { JSValue } from "node-sqlite3-wasm";

import { SUMMARY_MEANING_COUNT } from "@/domain/lookup/word-record";
import { toSearchKey } from "@/domain/text/search-key";
import { sortAlphabetically } from "@/domain/text/sort-key";
import { formatSummaryMeaning, parseTranslation } from "@/domain/text/translation-text";
import { type Category, type Collection, COLLECTION_CATEGORIES } from "@/models/collection";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { serializeGroups } from "@/storage/dictionary/list-column";
import { uniqueBy } from "@/utils/collections";

import type { BuildContext } from "../build-context";
import type { CompiledWord } from "../compiled-word";
import type { Lexicon } from "../lexicon/lexicon";
import { summarizeEntries } from "../summary-meanings";
import { insertRows, type TableWriter } from "./table-writer";

// `item_meanings` replaces `words.meanings` when the item stands for one entry or one use of the word.
const SCHEMA = `
CREATE TABLE collection_items (
    collection TEXT NOT NULL,
    position INTEGER NOT NULL,
    category TEXT NOT NULL,
    word_id INTEGER NOT NULL,
    item_meanings TEXT,
    note TEXT,
    filter_text TEXT NOT NULL,
    PRIMARY KEY (collection, position)
) WITHOUT ROWID;

CREATE TABLE important_words (position INTEGER PRIMARY KEY, word_id INTEGER NOT NULL);`;

type Item = {
    headword: string;
    category: Category;
    pos?: PartOfSpeech;
    meanings?: string[];
    note?: string;
    forms?: string[];
};

function listFileItems({ englishSenses }: Lexicon, file: string, category: Category): Item[] {
    return uniqueBy(
        englishSenses.filter((row) => row.file === file),
        (row) => row.headword,
    ).flatMap(({ headword, pos }) => (pos === "variant" ? [] : { headword, category, pos }));
}

const ITEM_SOURCES: Record<Collection, (lexicon: Lexicon) => Item[]> = {
    important: (lexicon) => lexicon.importantWords.map(({ headword, topic }) => ({ headword, category: topic })),
    idioms: (lexicon) =>
        COLLECTION_CATEGORIES.idioms.flatMap((category) => listFileItems(lexicon, `idioms/${category}.txt`, category)),
    verbs: (lexicon) => [
        ...lexicon.irregularVerbs.map(({ headword, past, pastParticiple }): Item => {
            const forms = [past.join(", "), pastParticiple.join(", ")];
            return { headword, category: "irregular", pos: "verb", note: forms.join(" · "), forms };
        }),
        ...listFileItems(lexicon, "phrasal-verbs.txt", "phrasal"),
        ...lexicon.modalVerbs.map(({ headword }): Item => ({ headword, category: "modal", pos: "verb" })),
    ],
    prepositions: (lexicon) => [
        ...lexicon.prepositionUses.map(({ headword, category, translations, english, slovak }): Item => {
            const meanings = translations.map(parseTranslation).map(formatSummaryMeaning);
            return { headword, category, pos: "prep", meanings, note: `${english} · ${slovak}` };
        }),
        ...listFileItems(lexicon, "prepositions/verbs.txt", "verbs"),
        ...listFileItems(lexicon, "prepositions/adjectives.txt", "adjectives"),
    ],
};

function listItemMeanings(item: Item, word: CompiledWord): string[] {
    const entries = summarizeEntries(word).filter(({ pos }) => pos === (item.pos ?? pos));
    return item.meanings ?? entries.flatMap((entry) => entry.meanings);
}

function listItemRows(collection: Collection, { lexicon, findWord }: BuildContext): JSValue[][] {
    const categoryOrder: readonly Category[] = collection === "important" ? [] : COLLECTION_CATEGORIES[collection];
    return sortAlphabetically(ITEM_SOURCES[collection](lexicon).map((item) => ({ ...item, lang: "en" as const })))
        .sort((left, right) => categoryOrder.indexOf(left.category) - categoryOrder.indexOf(right.category))
        .flatMap((item, position) => {
            const word = findWord("en", item.headword);
            const meanings = word ? [...new Set(listItemMeanings(item, word))].slice(0, SUMMARY_MEANING_COUNT) : [];
            // The form tables may name a verb that the lexicon does not define.
            if (!word || meanings.length === 0) {
                return [];
            }
            const isPartial = item.meanings !== undefined || word.entries.length > 1;
            const itemMeanings = item.pos && isPartial ? serializeGroups([[item.pos, ...meanings]]) : null;
            const filterText = ` ${toSearchKey([item.headword, ...meanings, ...(item.forms ?? [])].join(" "))}`;
            return [[collection, position, item.category, word.id, itemMeanings, item.note ?? null, filterText]];
        });
}

/** Writes the browsable collections, and the numbered list from which the word of the day is drawn. */
export const writeCollectionTables: TableWriter = (connection, context) => {
    const collections = Object.keys(ITEM_SOURCES) as Collection[];
    const importantWords = sortAlphabetically(context.words.filter((word) => word.isImportant && !word.isVulgar));
    connection.exec(SCHEMA);
    insertRows(
        connection,
        "collection_items",
        collections.flatMap((collection) => listItemRows(collection, context)),
    );
    insertRows(
        connection,
        "important_words",
        importantWords.map((word, position) => [position, word.id]),
    );
};
