// Soft hyphen, zero-width characters, direction marks and the byte order mark.
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const APOSTROPHES = /[\u2018\u2019\u02bc\u00b4`]/g;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const NON_ASCII = /[^ -~]/;
const LOWERCASE_WORDS = /^[a-záäčďéíĺľňóôŕšťúýž]+(?: [a-záäčďéíĺľňóôŕšťúýž]+)*$/;
const WORD = /[\p{L}\p{N}]+(?:'[\p{L}\p{N}]+)*/gu;

/**
 * Reduces `text` to lowercase words separated by single spaces, keeping diacritics and inner apostrophes.
 * Text without a letter or digit keeps its symbols, so that only blank text normalizes to the empty string.
 */
export function normalizeText(text: string): string {
    if (LOWERCASE_WORDS.test(text)) {
        return text;
    }
    const lowercaseText = text
        .replace(INVISIBLE_CHARACTERS, "")
        .replace(APOSTROPHES, "'")
        .normalize("NFKC")
        .toLowerCase();
    return lowercaseText.match(WORD)?.join(" ") ?? lowercaseText.trim();
}

/** Replaces each accented letter of `text` with its base letter. */
export function removeDiacritics(text: string): string {
    return NON_ASCII.test(text) ? text.normalize("NFD").replace(COMBINING_MARKS, "") : text;
}

/** Returns the key under which `text` is indexed: normalized and without diacritics. */
export function toSearchKey(text: string): string {
    return removeDiacritics(normalizeText(text)).trim();
}

/** Returns the exclusive upper bound of the keys that start with `prefix`. */
export function getPrefixUpperBound(prefix: string): string {
    return `${prefix}\u{10ffff}`;
}
