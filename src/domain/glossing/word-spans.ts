import type { GlossedToken } from "@/domain/glossing/glossed-token";
import type { LookupResult } from "@/models/lookup";
import type { TextRange } from "@/models/text-range";

type WordSpan = TextRange & { word: LookupResult };

/** Lists the ranges of the known words among `tokens`. Adjacent tokens of a phrase form one span. */
export function listWordSpans(tokens: GlossedToken[]): WordSpan[] {
    const spans: WordSpan[] = [];
    tokens.forEach(({ start, end, word, headIndex }, index) => {
        if (tokens[index - 1]?.headIndex === headIndex) {
            spans[spans.length - 1].end = end;
        } else if (word !== null) {
            spans.push({ start, end, word });
        }
    });
    return spans;
}
