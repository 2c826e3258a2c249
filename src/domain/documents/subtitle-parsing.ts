import type { Block } from "@/domain/documents/document";

const TIMING_LINE = /^[^\S\r\n]*-?\d+:\d[\d:,.]*[^\S\r\n]*-->[^\S\r\n]*\d.*$/gm;
const CUE_NUMBER = /^\s*\d+\s*$/;
const LINE_BREAK = /\r{0,2}\n|\r/;
const TAG = /<\/?[a-z][^<>\r\n]*>|\{(?:\\|[a-z]:)[^{}\r\n]*\}/gi;
const ESCAPED_SPACE = /\\[Nh]/g;

/** A timing line further into a text is a quotation, and does not make the text subtitles. */
const MAX_PREAMBLE_LENGTH = 2_000;

/** Tests whether `text` has a timing line near its start. */
export function isSubtitleText(text: string): boolean {
    return text.slice(0, MAX_PREAMBLE_LENGTH).search(TIMING_LINE) !== -1;
}

/** Removes formatting tags such as `<i>` and `{\an8}` from `markup`. */
export function removeTags(markup: string): string {
    return markup.replace(TAG, "").replace(ESCAPED_SPACE, " ");
}

function countTrailingLineBreaks(text: string): number {
    return text.slice(text.trimEnd().length).split(LINE_BREAK, 3).length - 1;
}

/** Splits the text before a timing line into its `body` and the number of the next cue, which may be missing. */
function splitCueNumber(gap: string, isNumberExpected: boolean): { body: string; hasCueNumber: boolean } {
    const content = gap.trimEnd();
    const lastLineStart = Math.max(content.lastIndexOf("\n"), content.lastIndexOf("\r")) + 1;
    const precedingText = content.slice(0, lastLineStart);
    const followsBlankLine = countTrailingLineBreaks(precedingText) > 1;
    const adjoinsTimingLine = countTrailingLineBreaks(gap) === 1;
    // Any other number is the text of the previous cue.
    const hasCueNumber =
        CUE_NUMBER.test(content.slice(lastLineStart)) &&
        (lastLineStart === 0 || followsBlankLine || (isNumberExpected && adjoinsTimingLine));
    return { body: hasCueNumber ? precedingText.trimEnd() : content, hasCueNumber };
}

function createBlock(source: string, timing: string | null, body: string): Block {
    return { source, text: removeTags(body), cue: timing === null ? null : { timing, markup: body } };
}

/** Parses subtitles lazily into one block a cue, after a block for any text before the first cue. */
export function* parseSubtitles(text: string): Generator<Block> {
    let sourceStart = 0;
    let bodyStart = 0;
    let timing: string | null = null;
    let isNumberExpected = true;
    for (const match of text.matchAll(TIMING_LINE)) {
        const { body, hasCueNumber } = splitCueNumber(text.slice(bodyStart, match.index), isNumberExpected);
        const sourceEnd = bodyStart + body.length;
        if (sourceEnd > sourceStart) {
            yield createBlock(text.slice(sourceStart, sourceEnd), timing, body);
        }
        sourceStart = sourceEnd;
        timing = match[0];
        bodyStart = match.index + timing.length;
        isNumberExpected = hasCueNumber;
    }
    const lastBody = text.slice(bodyStart).trimEnd();
    yield createBlock(text.slice(sourceStart, bodyStart + lastBody.length), timing, lastBody);
}
