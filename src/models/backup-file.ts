import { z } from "zod";

import { type BackupSection, ROW_SCHEMAS, timestampSchema } from "@/models/backup-rows";
import { createListSchema } from "@/models/list-schema";
import { settingsSchema } from "@/models/settings";

export const BACKUP_VERSION = 1;
export const MAX_BACKUP_SIZE_MB = 20;
export const MAX_BACKUP_SIZE = MAX_BACKUP_SIZE_MB * 1024 * 1024;

/** Strips the settings that are tied to one device: the bubble, and the backup's destination and status. */
export const portableSettingsSchema = settingsSchema
    .omit({ bubble: true })
    .transform((settings) => ({ ...settings, backup: { schedule: settings.backup.schedule } }));

export const backupFileSchema = z.object({
    version: z.literal(BACKUP_VERSION),
    createdAt: timestampSchema,
    seriesId: z.string().optional(),
    settings: portableSettingsSchema.optional(),
    favorites: createListSchema(ROW_SCHEMAS.favorites),
    history: createListSchema(ROW_SCHEMAS.history),
    userEntries: createListSchema(ROW_SCHEMAS.userEntries),
    userQuotes: createListSchema(ROW_SCHEMAS.userQuotes),
    wordOfDay: createListSchema(ROW_SCHEMAS.wordOfDay),
    cardSchedules: createListSchema(ROW_SCHEMAS.cardSchedules).default([]),
    testSessions: createListSchema(ROW_SCHEMAS.testSessions).default([]),
    quizProgress: createListSchema(ROW_SCHEMAS.quizProgress).default([]),
    lessonProgress: createListSchema(ROW_SCHEMAS.lessonProgress).default([]),
    gameScores: createListSchema(ROW_SCHEMAS.gameScores).default([]),
    studyDays: createListSchema(ROW_SCHEMAS.studyDays).default([]),
});

export type BackupFile = z.infer<typeof backupFileSchema>;

/** What a restore changed in one section. */
export type SectionChange = { section: BackupSection; addedCount: number; updatedCount: number };
