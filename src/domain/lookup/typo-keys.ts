import { doubleMetaphone } from "double-metaphone";

/** Words up to this frequency rank are searched more thoroughly for corrections. */
export const MAX_COMMON_WORD_RANK = 10_000;
export const MIN_STEM_LENGTH = 4;
export const ENGLISH_SUFFIX = /(ed|ing|s)$/;

const DELETION_PREFIX_LENGTH = 6;
const SUFFIX_KEY_LENGTH = 6;

/** Lists the single-letter deletions of the first letters of `searchKey`. Words one edit apart share a key. */
export function listDeletionKeys(searchKey: string): string[] {
    const prefix = searchKey.slice(0, DELETION_PREFIX_LENGTH);
    const deletions = prefix.split("").map((_, index) => prefix.slice(0, index) + prefix.slice(index + 1));
    return prefix.length < DELETION_PREFIX_LENGTH ? [prefix, ...deletions] : deletions;
}

/** Returns the uppercase key that English words of similar pronunciation share. */
export function toPhoneticKey(searchKey: string): string {
    return doubleMetaphone(searchKey)[0];
}

function toOuterLetterKey(searchKey: string, startLength: number, endLength: number): string {
    return `${searchKey.slice(0, startLength)}*${searchKey.slice(-endLength)}`;
}

/** Lists keys that survive several errors: the outer letters, the set of consonants, and the end of a long word. */
export function listOutlineKeys(searchKey: string): string[] {
    const consonants = [...new Set(searchKey.replace(/[aeiouy]/g, ""))].sort().join("");
    const keys = [toOuterLetterKey(searchKey, 3, 1), `${searchKey[0]}+${consonants}`];
    return searchKey.length > SUFFIX_KEY_LENGTH
        ? [...keys, toOuterLetterKey(searchKey, 1, 3), toOuterLetterKey(searchKey, 0, SUFFIX_KEY_LENGTH)]
        : [...keys, toOuterLetterKey(searchKey, 2, 3)];
}

/** Lists the keys under which the corrections of `searchKey` may be indexed. */
export function listTypoQueryKeys(searchKey: string): string[] {
    const stem = searchKey.replace(ENGLISH_SUFFIX, "");
    const stemKeys = [stem, toPhoneticKey(stem), searchKey.slice(0, MIN_STEM_LENGTH)];
    return [
        ...new Set([
            ...listDeletionKeys(searchKey),
            ...stemKeys,
            toPhoneticKey(searchKey),
            ...listOutlineKeys(searchKey),
        ]),
    ];
}
