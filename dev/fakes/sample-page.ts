import type { Box } from "@/models/geometry";
import type { RecognizedBlock, RecognizedLine, RecognizedWord } from "@/models/recognized-text";

export const SAMPLE_PAGE_SIZE = { width: 1200, height: 1600 };
export const SAMPLE_FONT_SIZE = 54;

/** Blocks are separated by an empty line. */
export const SAMPLE_TEXT = `The House by the River

The old house stood at the edge
of the forest. Every morning the
children went down to the river
and watched the boats.

Their grandmother never gave up
her garden. She read a book under
the apple tree until the light faded
behind the mountains.`;

const PAGE_MARGIN = { left: 170, top: 300 };
const LINE_HEIGHT = 88;
const WORD_HEIGHT = 66;

type MeasureText = (text: string) => number;

function estimateWidth(text: string): number {
    return text.length * SAMPLE_FONT_SIZE * 0.48;
}

function joinParts(parts: RecognizedWord[], separator: string): RecognizedWord {
    const x = Math.min(...parts.map(({ box }) => box.x));
    const y = Math.min(...parts.map(({ box }) => box.y));
    const width = Math.max(...parts.map(({ box }) => box.x + box.width)) - x;
    const height = Math.max(...parts.map(({ box }) => box.y + box.height)) - y;
    return { text: parts.map(({ text }) => text).join(separator), box: { x, y, width, height } };
}

/** Builds blocks from words grouped by block and line, and drops the empty groups. */
function buildBlocks(wordGroups: RecognizedWord[][][]): RecognizedBlock[] {
    return wordGroups.flatMap((lineGroups) => {
        const lines: RecognizedLine[] = lineGroups
            .filter((words) => words.length > 0)
            .map((words) => ({ ...joinParts(words, " "), words }));
        return lines.length > 0 ? [{ ...joinParts(lines, "\n"), lines }] : [];
    });
}

function layOutLine(line: string, lineIndex: number, measureText: MeasureText): RecognizedWord[] {
    return [...line.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
        text,
        box: {
            x: PAGE_MARGIN.left + measureText(line.slice(0, index)),
            y: PAGE_MARGIN.top + lineIndex * LINE_HEIGHT,
            width: measureText(text),
            height: WORD_HEIGHT,
        },
    }));
}

/** Lays out `text` on the sample page, as text recognition would report it. An empty line starts a new block. */
export function layOutText(text: string, measureText: MeasureText = estimateWidth): RecognizedBlock[] {
    const wordGroups: RecognizedWord[][][] = [[]];
    text.split("\n").forEach((line, lineIndex) => {
        if (line === "") {
            wordGroups.push([]);
        }
        wordGroups[wordGroups.length - 1].push(layOutLine(line, lineIndex, measureText));
    });
    return buildBlocks(wordGroups);
}

/** Keeps the words that lie inside `cropBox`, with their boxes relative to it. */
export function cropBlocks(blocks: RecognizedBlock[], cropBox: Box): RecognizedBlock[] {
    function cropWords({ words }: RecognizedLine): RecognizedWord[] {
        return words
            .map(({ text, box }) => ({ text, box: { ...box, x: box.x - cropBox.x, y: box.y - cropBox.y } }))
            .filter(({ box }) => box.x >= 0 && box.x + box.width <= cropBox.width)
            .filter(({ box }) => box.y >= 0 && box.y + box.height <= cropBox.height);
    }
    return buildBlocks(blocks.map(({ lines }) => lines.map(cropWords)));
}
