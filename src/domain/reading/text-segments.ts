import type { GlossedToken } from "@/domain/glossing/glossed-token";
import { getTokenSpelling } from "@/domain/reading/sentence";

/** A word with the punctuation and numbers that wrap to a new line together with it. */
export type TextSegment = { token: GlossedToken; prefix: string; spelling: string; suffix: string };

/** Splits the text between two words at its last space: the end of one segment, and the start of the next. */
function splitSeparator(separator: string): { suffix: string; prefix: string } {
    const parts = separator.split(/\s+/);
    const prefix = parts.length > 1 ? parts.pop() : "";
    return { suffix: parts.join(" "), prefix: prefix ?? "" };
}

/** Divides all of `text` among its `tokens`. Segments are displayed with a space between each two. */
export function listTextSegments(text: string, tokens: GlossedToken[]): TextSegment[] {
    const separators = tokens.map(({ end }, index) => splitSeparator(`${text} `.slice(end, tokens[index + 1]?.start)));
    return tokens.map((token, index) => ({
        token,
        prefix: index === 0 ? text.slice(0, token.start).replace(/\s+/g, " ") : separators[index - 1].prefix,
        spelling: getTokenSpelling(text, token),
        suffix: separators[index].suffix,
    }));
}
