import type { Block, Passage } from "@/domain/documents/document";
import { isSubtitleText, parseSubtitles } from "@/domain/documents/subtitle-parsing";

/** Bounds the cost of glossing and drawing one list item. */
export const MAX_PASSAGE_LENGTH = 400;

const NON_BLANK_LINE = /\S[^\r\n]*/g;
const HYPHENATED_LINE_END = /\p{L}\p{M}?[-\u2010\u00ad]$/u;

/** Where a long text is cut, best first: after a sentence, a clause, a word, and at worst a code point. */
const PASSAGE_PREFIXES = [/^.*[.!?…]["'”“’)]?\s/s, /^.*[,;:–—]/s, /^.*[^\s-]\s/s, /^.*[^\ud800-\udbff]/s];

/** A line that ends in a hyphen stays in one block with the next, so that a divided word is glossed whole. */
function* parsePlainText(text: string): Generator<Block> {
    const textEnd = text.trimEnd().length;
    let sourceStart = 0;
    for (const match of text.matchAll(NON_BLANK_LINE)) {
        const sourceEnd = match.index + match[0].length;
        if (sourceEnd >= textEnd || !HYPHENATED_LINE_END.test(match[0].trimEnd().slice(-3))) {
            const source = text.slice(sourceStart, sourceEnd);
            yield { source, text: source, cue: null };
            sourceStart = sourceEnd;
        }
    }
}

function slicePassage(text: string, start: number): string {
    const candidate = text.slice(start, start + MAX_PASSAGE_LENGTH);
    if (start + candidate.length === text.length) {
        return candidate;
    }
    return PASSAGE_PREFIXES.find((prefix) => prefix.test(candidate))?.exec(candidate)?.[0] ?? candidate;
}

/** Lists the non-blank lines of `text`, trimmed. */
export function listLines(text: string): string[] {
    return (text.match(NON_BLANK_LINE) ?? []).map((line) => line.trimEnd());
}

/** Splits a document lazily into passages of at most `MAX_PASSAGE_LENGTH` characters. An empty cue is kept. */
export function* splitPassages(text: string): Generator<Passage> {
    let blockEnd = 0;
    for (const block of isSubtitleText(text) ? parseSubtitles(text) : parsePlainText(text)) {
        blockEnd += block.source.length;
        const blockText = block.text.trim();
        let offset = 0;
        do {
            const passageText = slicePassage(blockText, offset);
            offset += passageText.length;
            if (blockText === "" || passageText.trim() !== "") {
                const endOffset = blockEnd - (blockText.length - offset);
                yield { block, text: listLines(passageText).join("\n"), endOffset };
            }
        } while (offset < blockText.length);
    }
}

/** Groups `passages` lazily into batches that each cover about `batchLength` characters of the document. */
export function* batchPassages(passages: Iterable<Passage>, batchLength: number): Generator<Passage[]> {
    let batch: Passage[] = [];
    let batchStart = 0;
    for (const passage of passages) {
        batch.push(passage);
        if (passage.endOffset - batchStart >= batchLength) {
            yield batch;
            batch = [];
            batchStart = passage.endOffset;
        }
    }
    if (batch.length > 0) {
        yield batch;
    }
}
