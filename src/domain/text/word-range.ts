import { normalizeText } from "@/domain/text/search-key";
import type { TextRange } from "@/models/text-range";

const LETTER_RUN = /[\p{L}\p{N}]+/gu;

/** Finds the first whole-word occurrence in `sentence` of any of `spellings`, ignoring case. The end is exclusive. */
export function findWordRange(sentence: string, spellings: string[]): TextRange | null {
    const runs = Array.from(sentence.matchAll(LETTER_RUN), (match) => ({
        text: normalizeText(match[0]),
        start: match.index,
        end: match.index + match[0].length,
    }));
    const expectedSequences = spellings
        .map((spelling): string[] => normalizeText(spelling).match(LETTER_RUN) ?? [])
        .filter((sequence) => sequence.length > 0)
        .sort((left, right) => right.length - left.length);
    for (const [index, run] of runs.entries()) {
        const sequence = expectedSequences.find((texts) =>
            texts.every((text, offset) => runs[index + offset]?.text === text),
        );
        if (sequence) {
            return { start: run.start, end: runs[index + sequence.length - 1].end };
        }
    }
    return null;
}
