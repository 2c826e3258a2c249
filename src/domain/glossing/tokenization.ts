import { removeDiacritics } from "@/domain/text/search-key";
import type { TextRange } from "@/models/text-range";

/** `text` is the spelling to look up, which differs from the range's text when a line break divides the word. */
export type Token = TextRange & { text: string };

/** A run of tokens that no punctuation interrupts. */
export type Clause = Token[];

const WORD_PART_PATTERN = String.raw`[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['\u2018\u2019\u00b4\u0060\u00ad][\p{L}\p{M}\p{N}]+)*`;
const LINE_BREAK_HYPHEN_PATTERN = String.raw`[-\u2010\u00ad][ \t]*(?:\r*\n|\r)[ \t]*(?=\p{L})`;
const WORD_PATTERN = String.raw`${WORD_PART_PATTERN}(?:(?:${LINE_BREAK_HYPHEN_PATTERN}|[-\u2010\u2011])${WORD_PART_PATTERN})*`;

const WORD_PART = new RegExp(WORD_PART_PATTERN, "gu");
const LINE_BREAK_HYPHEN = new RegExp(LINE_BREAK_HYPHEN_PATTERN, "gu");
const URL_OR_WORD = new RegExp(String.raw`((?:https?://|www\.)\S+)|${WORD_PATTERN}`, "gu");
const COMPOUND_SEPARATOR = /[-\u2010\u2011\r\n]/;
const LETTER = /\p{L}/u;

function createToken(match: RegExpExecArray, offset: number): Token {
    const start = offset + match.index;
    return { text: match[0], start, end: start + match[0].length };
}

/** Splits `text` into clauses of words. Numbers and URLs are skipped, and a hyphenated word is one token. */
export function splitClauses(text: string): Clause[] {
    const clauses: Clause[] = [];
    let previousEnd = 0;
    for (const match of text.matchAll(URL_OR_WORD)) {
        const [spelling, url] = match;
        if (url !== undefined || !LETTER.test(spelling)) {
            continue;
        }
        const token = createToken(match, 0);
        if (clauses.length === 0 || text.slice(previousEnd, token.start).trim() !== "") {
            clauses.push([]);
        }
        clauses[clauses.length - 1].push(token);
        previousEnd = token.end;
    }
    return clauses;
}

/** Tests whether any of `tokens` has an accented letter. */
export function hasDiacritics(tokens: { text: string }[]): boolean {
    return tokens.some(({ text }) => text !== removeDiacritics(text));
}

/** Tests whether `token` has a hyphen or a line break. */
export function isCompound(token: Token): boolean {
    return COMPOUND_SEPARATOR.test(token.text);
}

/** Lists the spellings under which a hyphenated `token` may be a single word; empty for any other token. */
export function listCompoundSpellings(token: Token): string[] {
    if (!isCompound(token)) {
        return [];
    }
    const { text } = token;
    const unbrokenText = text.replace(LINE_BREAK_HYPHEN, "");
    return [unbrokenText, text.replace(LINE_BREAK_HYPHEN, "-"), unbrokenText.replaceAll("-", "")];
}

/** Keeps a hyphenated `token` whole if `isKnownWord` accepts one of its spellings, and otherwise splits it. */
export function resolveCompound(token: Token, isKnownWord: (spelling: string) => boolean): Token[] {
    const spellings = listCompoundSpellings(token);
    if (spellings.length === 0) {
        return [token];
    }
    const text = spellings.find(isKnownWord);
    if (text !== undefined) {
        return [{ ...token, text }];
    }
    const parts = Array.from(token.text.matchAll(WORD_PART), (match) => createToken(match, token.start));
    return parts.filter((part) => LETTER.test(part.text));
}
