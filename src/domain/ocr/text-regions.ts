import { splitClauses } from "@/domain/glossing/tokenization";
import { findSentenceRange } from "@/domain/reading/sentence";
import type { TextSelection } from "@/models/instant-lookup";
import type { RecognizedBlock, RecognizedWord } from "@/models/recognized-text";
import type { Settings } from "@/models/settings";

/** A tappable part of a photo. A single word also has its position in the text of its block. */
export type TextRegion = RecognizedWord & { position?: { blockText: string; offset: number } };

/** A line break after a hyphen stays, because glossing needs it to join the divided word. */
const WRAPPING_LINE_BREAK = /(?<![-\u2010\u00ad])\n/g;

function listWordRegions({ lines }: RecognizedBlock): TextRegion[] {
    const blockText = lines.map(({ words }) => words.map(({ text }) => text).join(" ")).join("\n");
    let searchOffset = 0;
    return lines
        .flatMap(({ words }) => words)
        .map((word) => {
            const offset = blockText.indexOf(word.text, searchOffset);
            searchOffset = offset + word.text.length;
            return { ...word, position: { blockText, offset } };
        });
}

const REGION_SELECTORS: Record<Settings["ocrDetail"], (block: RecognizedBlock) => TextRegion[]> = {
    word: listWordRegions,
    line: (block) => block.lines,
    block: (block) => [block],
};

/** Lists the words, lines or blocks that hold a word to look up, unlike a page number. */
export function listTextRegions(blocks: RecognizedBlock[], detail: Settings["ocrDetail"]): TextRegion[] {
    return blocks.flatMap(REGION_SELECTORS[detail]).filter(({ text }) => splitClauses(text).length > 0);
}

/** Returns what a tap on a region selects. A word comes with its sentence, which may complete a phrase. */
export function toTextSelection({ text, position }: TextRegion): TextSelection {
    if (position === undefined) {
        return { text };
    }
    const { blockText, offset } = position;
    const { start, end } = findSentenceRange(blockText, { start: offset, end: offset + text.length });
    return { text: blockText.slice(start, end).trimEnd(), offset: offset - start };
}

/** Joins the printed lines of `text` into running text. */
export function unwrapLines(text: string): string {
    return text.replace(WRAPPING_LINE_BREAK, " ");
}

/** Joins `blocks` into a text with one paragraph for each. */
export function joinBlocks(blocks: RecognizedBlock[]): string {
    return blocks.map(({ text }) => unwrapLines(text)).join("\n\n");
}
