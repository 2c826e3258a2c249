import type { TextRange } from "@/domain/glossing/glossed-token";

/** `text` is the spelling to look up, which differs from the range's text when a line break divides the word. */
export type Token = TextRange & { text: string };

/** A run of tokens that no punctuation interrupts. */
export type Clause = Token[];

const WORD_PART = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*(?:['‘’´`\u00ad][\p{L}\p{M}\p{N}]+)*/gu;
const LINE_BREAK_HYPHEN = /[-\u2010\u00ad][ \t]*(?:\r*\n|\r)[ \t]*(?=\p{Ll})/gu;
const HYPHEN = `(?:${LINE_BREAK_HYPHEN.source}|[-\\u2010\\u2011])`;
const URL_OR_WORD = new RegExp(`(https?://\\S+|www\\.\\S+)|${WORD_PART.source}(?:${HYPHEN}${WORD_PART.source})*`, "gu");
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

/** Lists the spellings under which a hyphenated `token` may be a single word; empty for any other token. */
export function listCompoundSpellings({ text }: Token): string[] {
    if (!COMPOUND_SEPARATOR.test(text)) {
        return [];
    }
    return [text.replace(LINE_BREAK_HYPHEN, ""), text.replace(LINE_BREAK_HYPHEN, "-")];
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
