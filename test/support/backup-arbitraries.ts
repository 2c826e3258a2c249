import * as fc from "fast-check";

import { backupFileSchema } from "@/models/backup-file";
import { GRID_SIZES } from "@/models/word-grid";

// Keys come from small sets, so that two backups overlap.
const word = { lang: fc.constantFrom("en", "sk"), headword: fc.constantFrom("sud", "súd", "Sud", "it's", "1", "=A1") };
const date = fc.constantFrom("2026-03-01", "2026-03-02", "2026-03-03");
const id = fc.constantFrom(...[1, 2, 3].map((digit) => `00000000-0000-4000-8000-00000000000${digit}`));
const timestamp = fc
    .date({ min: new Date(0), max: new Date(2100, 0), noInvalidDate: true })
    .map((value) => value.toISOString());
const text = fc.string({ unit: "grapheme", minLength: 1 }).filter((value) => value.trim() !== "");
const list = fc.array(text, { minLength: 1, maxLength: 3 });
const count = fc.nat(100);

function createRows(fields: Record<string, fc.Arbitrary<unknown>>, keyFields: string[]) {
    return fc.uniqueArray(fc.record(fields), { selector: (row) => keyFields.map((field) => row[field]).join() });
}

/** Generates valid backups in which no natural key repeats. */
export const backupArbitrary = fc
    .record({
        version: fc.constant(1),
        createdAt: timestamp,
        favorites: createRows({ ...word, sentence: fc.option(text), addedAt: timestamp }, ["lang", "headword"]),
        history: createRows({ ...word, viewedAt: timestamp }, ["lang", "headword", "viewedAt"]),
        userEntries: createRows(
            {
                ...word,
                pos: fc.constantFrom("noun", "verb"),
                meanings: list,
                synonyms: list,
                antonyms: list,
                examples: list,
                updatedAt: timestamp,
            },
            ["lang", "headword", "pos"],
        ),
        userQuotes: createRows({ id, text, author: fc.option(text), updatedAt: timestamp }, ["id"]),
        wordOfDay: createRows({ ...word, date }, ["date"]),
        cardSchedules: createRows(
            {
                ...word,
                dueAt: timestamp,
                reviewedAt: timestamp,
                isKnown: fc.boolean(),
                state: fc.nat(3),
                stability: fc.double({ min: 0.001, max: 36_500, noNaN: true }),
                difficulty: fc.double({ min: 1, max: 10, noNaN: true }),
                scheduledDays: count,
                learningSteps: count,
                reviewCount: count,
                lapseCount: count,
            },
            ["lang", "headword"],
        ),
        testSessions: createRows(
            {
                kind: fc.constantFrom("mcq", "circle", "flash"),
                source: text,
                types: list,
                total: fc.constant(100),
                correct: count,
                startedAt: timestamp,
            },
            ["kind", "startedAt"],
        ),
        quizProgress: createRows({ level: fc.integer({ min: 1, max: 5 }), bestStars: fc.nat(3) }, ["level"]),
        lessonProgress: createRows({ lessonId: id, bestScore: count, completedAt: timestamp }, ["lessonId"]),
        gameScores: createRows(
            { gridSize: fc.constantFrom(...GRID_SIZES), score: count, durationSec: count, playedAt: timestamp },
            ["gridSize", "playedAt"],
        ),
        studyDays: createRows({ date }, ["date"]),
    })
    .map((value) => backupFileSchema.parse(value));
