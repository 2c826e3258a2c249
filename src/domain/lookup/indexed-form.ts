import type { WordRecord } from "@/domain/lookup/word-record";
import type { FormKind } from "@/models/lookup";

/** Inflected forms are stored as a stem and an ending of at most this many characters. */
export const MAX_ENDING_LENGTH = 7;

/** A spelling that the dictionary indexes. `text` and `lemma` are normalized. */
export type IndexedForm = {
    searchKey: string;
    text: string;
    lemma: string;
    /** Null when `text` is the headword. */
    kind: FormKind | null;
    isNegated: boolean;
    /** Null when `lemma` occurs only inside phrases. */
    word: WordRecord | null;
};
