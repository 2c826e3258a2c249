import type { GlossedToken } from "@/domain/glossing/glossed-token";
import { listCompoundSpellings } from "@/domain/glossing/tokenization";
import type { TextRange } from "@/models/text-range";

/** The most characters kept on each side of a word, which bounds text without punctuation. */
const MAX_CONTEXT_LENGTH = 140;
const SENTENCE_BOUNDARY = /(?<!\b(?:Mrs?|Ms|Dr|St|Ing|Mgr))[.!?…]["'”“’)]?\s+(?![\s\p{Ll}])|\n\s*\n/gu;

/** Finds the sentence of `text` around `wordRange`, cut between words where it exceeds `MAX_CONTEXT_LENGTH`. */
export function findSentenceRange(text: string, wordRange: TextRange): TextRange {
    const boundaries = Array.from(text.matchAll(SENTENCE_BOUNDARY), (match) => match.index + match[0].length);
    const start = boundaries.filter((offset) => offset <= wordRange.start).at(-1) ?? 0;
    const end = boundaries.find((offset) => offset >= wordRange.end) ?? text.length;
    const minStart = wordRange.start - MAX_CONTEXT_LENGTH;
    const maxEnd = wordRange.end + MAX_CONTEXT_LENGTH;
    return {
        start: start >= minStart ? start : minStart + text.slice(minStart, wordRange.start).indexOf(" ") + 1,
        end: end <= maxEnd ? end : Math.max(wordRange.end, text.lastIndexOf(" ", maxEnd)),
    };
}

/** Returns `token` as it would be written on one line. */
export function getTokenSpelling(text: string, token: GlossedToken): string {
    const source = text.slice(token.start, token.end);
    const [joinedSpelling = source, hyphenatedSpelling = source] = listCompoundSpellings({ ...token, text: source });
    return token.word?.headword.includes("-") ? hyphenatedSpelling : joinedSpelling;
}

/** Returns the sentence of `text` that contains `selectedToken`, on one line. */
export function extractSentence(text: string, tokens: GlossedToken[], selectedToken: GlossedToken): string {
    const { start, end } = findSentenceRange(text, selectedToken);
    const sentenceTokens = tokens.filter((token) => token.start >= start && token.end <= end);
    const parts = sentenceTokens.map(
        (token, index) =>
            getTokenSpelling(text, token) + text.slice(token.end, sentenceTokens[index + 1]?.start ?? end),
    );
    return (text.slice(start, sentenceTokens[0].start) + parts.join("")).replace(/\s+/g, " ").trim();
}
