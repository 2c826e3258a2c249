import { millisecondsInDay } from "date-fns/constants";

import type { BackupFile } from "@/models/backup-file";

const START_TIME = Date.UTC(2026, 2, 1, 12);

/** Creates a backup with `rowCount` distinct rows in every section. */
export function createSampleBackup(rowCount: number): BackupFile {
    const rows = Array.from({ length: rowCount }, (_, index) => {
        const timestamp = new Date(START_TIME - index * millisecondsInDay).toISOString();
        const word = { lang: "sk" as const, headword: `slovíčko ${String(index).padStart(4, "0")}` };
        return { index, timestamp, date: timestamp.slice(0, 10), word };
    });
    return {
        version: 1,
        createdAt: new Date(START_TIME).toISOString(),
        favorites: rows.map(({ word, timestamp }) => ({ ...word, sentence: "Poznáš ho?", addedAt: timestamp })),
        history: rows.map(({ word, timestamp }) => ({ ...word, viewedAt: timestamp })),
        userEntries: rows.map(({ word, timestamp }) => ({
            ...word,
            pos: "noun",
            meanings: ["word", "term"],
            synonyms: ["výraz"],
            antonyms: [],
            examples: [],
            updatedAt: timestamp,
        })),
        userQuotes: rows.map(({ index, timestamp }) => ({
            id: `00000000-0000-4000-8000-${String(index).padStart(12, "0")}`,
            text: "One word a day adds up.",
            author: null,
            updatedAt: timestamp,
        })),
        wordOfDay: rows.map(({ word, date }) => ({ ...word, date })),
        cardSchedules: rows.map(({ word, timestamp }) => ({
            ...word,
            dueAt: timestamp,
            reviewedAt: timestamp,
            isKnown: true,
            state: 2,
            stability: 2.3065,
            difficulty: 2.11810397,
            scheduledDays: 3,
            learningSteps: 0,
            reviewCount: 1,
            lapseCount: 0,
        })),
        testSessions: rows.map(({ timestamp }) => ({
            kind: "mcq",
            source: "favorites",
            types: ["meaning"],
            total: 5,
            correct: 4,
            startedAt: timestamp,
        })),
        quizProgress: rows.map(({ index }) => ({ level: index + 1, bestStars: 2 })),
        lessonProgress: rows.map(({ index, timestamp }) => ({
            lessonId: `lesson-${index}`,
            bestScore: 80,
            completedAt: timestamp,
        })),
        gameScores: rows.map(({ timestamp }) => ({ gridSize: 5, score: 50, durationSec: 100, playedAt: timestamp })),
        studyDays: rows.map(({ date }) => ({ date })),
    };
}
