import { z } from "zod";

import { createListSchema } from "@/models/list-schema";
import { userQuoteSchema } from "@/models/quote";
import { userEntrySchema } from "@/models/user-entry";
import { wordKeySchema } from "@/models/word";
import { GRID_SIZES } from "@/models/word-grid";

// Bundled idioms can be longer than the headwords that the editor accepts.
const MAX_SAVED_HEADWORD_LENGTH = 300;

/** Gives the `toISOString` form, because the database compares timestamps as text. */
export const timestampSchema = z.iso
    .datetime({ offset: true })
    .transform((timestamp) => new Date(timestamp).toISOString())
    .pipe(z.iso.datetime());

// 32 bits keep SQLite's sum() from overflowing.
const countSchema = z.int32().min(0);
const wordSchema = wordKeySchema.extend({ headword: wordKeySchema.shape.headword.max(MAX_SAVED_HEADWORD_LENGTH) });
const { meanings, synonyms, antonyms, examples } = userEntrySchema.shape;

/** The schema of one row of each section of a backup file. */
export const ROW_SCHEMAS = {
    favorites: wordSchema.extend({ sentence: z.string().nullable().default(null), addedAt: timestampSchema }),
    history: wordSchema.extend({ viewedAt: timestampSchema }),
    userEntries: userEntrySchema.extend({
        meanings: createListSchema(meanings.element).pipe(meanings),
        synonyms: createListSchema(synonyms.element),
        antonyms: createListSchema(antonyms.element),
        examples: createListSchema(examples.element),
        updatedAt: timestampSchema,
    }),
    userQuotes: userQuoteSchema.extend({ updatedAt: timestampSchema }),
    wordOfDay: wordSchema.extend({ date: z.iso.date() }),
    cardSchedules: wordSchema.extend({
        dueAt: timestampSchema,
        reviewedAt: timestampSchema,
        isKnown: z.boolean(),
        // ts-fsrs throws on a memory state below these ranges, and clamps its results to them.
        state: z.int().min(0).max(3),
        stability: z.number().min(0.001).max(36_500),
        difficulty: z.number().min(1).max(10),
        scheduledDays: countSchema,
        learningSteps: countSchema,
        reviewCount: countSchema,
        lapseCount: countSchema,
    }),
    testSessions: z
        .object({
            kind: z.enum(["mcq", "circle", "flash"]),
            source: z.string(),
            types: createListSchema(z.string()),
            total: countSchema,
            correct: countSchema,
            startedAt: timestampSchema,
        })
        .refine(({ correct, total }) => correct <= total, { path: ["correct"] }),
    quizProgress: z.object({ level: countSchema.min(1), bestStars: countSchema.max(3) }),
    lessonProgress: z.object({
        lessonId: z.string().min(1),
        bestScore: countSchema.max(100),
        completedAt: timestampSchema,
    }),
    gameScores: z.object({
        gridSize: z.literal(GRID_SIZES),
        score: countSchema,
        durationSec: countSchema,
        playedAt: timestampSchema,
    }),
    studyDays: z.object({ date: z.iso.date() }),
};

export type BackupSection = keyof typeof ROW_SCHEMAS;
export type BackupRow<Section extends BackupSection> = z.infer<(typeof ROW_SCHEMAS)[Section]>;
export type BackupData = { [Section in BackupSection]: BackupRow<Section>[] };

export const BACKUP_SECTIONS = Object.keys(ROW_SCHEMAS) as BackupSection[];
