import { z } from "zod";

import { findWordRange } from "@/domain/text/word-range";
import type { CircleLevel } from "@/models/circle-level";
import { IMPORTANT_LEVELS } from "@/models/level";

import { assertNoIssues, createDataReader } from "../lexicon/data-reader";

const rowSchema = z.object({
    word: z.string().regex(/^[a-z]+$/, "expected one lowercase word"),
    difficulty: z.enum(IMPORTANT_LEVELS),
    sentence: z.string().min(1),
    translation: z.string().min(1),
});

/** Reads the circle quiz's levels, numbered in file order. Throws unless each sentence has its word exactly once. */
export function readCircleLevels(dataDirectory: string): CircleLevel[] {
    const { readRows, issues } = createDataReader(dataDirectory);
    const levels = readRows("games/circle-levels.txt", rowSchema).flatMap(({ file, line, sentence, ...row }, index) => {
        const range = findWordRange(sentence, [row.word]);
        if (range === null || findWordRange(sentence.slice(range.end), [row.word]) !== null) {
            issues.push({ file, line, message: `sentence: expected exactly one occurrence of "${row.word}"` });
            return [];
        }
        const [textBefore, textAfter] = [sentence.slice(0, range.start), sentence.slice(range.end)];
        return { ...row, levelNumber: index + 1, textBefore, textAfter };
    });
    assertNoIssues(issues);
    return levels;
}
