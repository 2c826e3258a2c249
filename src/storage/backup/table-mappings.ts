import { toSearchKey } from "@/domain/text/search-key";
import { toSortKey } from "@/domain/text/sort-key";
import type { BackupRow, BackupSection } from "@/models/backup-rows";
import type { UserTable } from "@/models/user-table";
import type { WordKey } from "@/models/word";

export type TableMapping<Row> = {
    table: UserTable;
    /** The column of each field. */
    columns: Record<keyof Row, string>;
    /** Columns that the file omits, because they are computed from its fields. */
    derivedColumns?: Record<string, (row: Row) => string>;
    /** Fields stored as JSON text. */
    listFields?: string[];
    /** Fields stored as 0 or 1. */
    booleanFields?: string[];
    /** The upsert's SET and WHERE clauses for a row whose natural key exists. Without them the stored row stays. */
    conflictUpdate?: string;
};

const WORD_COLUMNS = { lang: "lang", headword: "headword" };
const SEARCH_KEY_COLUMN = { search_key: ({ headword }: WordKey): string => toSearchKey(headword) };

/** Creates the part of a mapping that replaces a stored row with one whose `timestampColumn` is later. */
function replaceWhenNewer<Columns extends Record<string, string>>(
    timestampColumn: string,
    columns: Columns,
): { columns: Columns; conflictUpdate: string } {
    const assignments = Object.values(columns).map((column) => `${column} = excluded.${column}`);
    return {
        columns,
        conflictUpdate: `SET ${assignments.join(", ")} WHERE excluded.${timestampColumn} > ${timestampColumn}`,
    };
}

/** How each section of a backup file is read from its table and merged into it. */
export const TABLE_MAPPINGS: { [Section in BackupSection]: TableMapping<BackupRow<Section>> } = {
    favorites: {
        table: "favorites",
        columns: { ...WORD_COLUMNS, sentence: "sentence", addedAt: "added_at" },
        derivedColumns: SEARCH_KEY_COLUMN,
        conflictUpdate: `
            SET added_at = max(added_at, excluded.added_at), sentence = coalesce(excluded.sentence, sentence)
            WHERE excluded.added_at > added_at OR (sentence IS NULL AND excluded.sentence IS NOT NULL)`,
    },
    history: {
        table: "history",
        columns: { ...WORD_COLUMNS, viewedAt: "viewed_at" },
        derivedColumns: SEARCH_KEY_COLUMN,
    },
    userEntries: {
        table: "user_entries",
        ...replaceWhenNewer("updated_at", {
            ...WORD_COLUMNS,
            pos: "pos",
            meanings: "meanings",
            synonyms: "synonyms",
            antonyms: "antonyms",
            examples: "examples",
            updatedAt: "updated_at",
        }),
        derivedColumns: { ...SEARCH_KEY_COLUMN, sort_key: toSortKey },
        listFields: ["meanings", "synonyms", "antonyms", "examples"],
    },
    userQuotes: {
        table: "user_quotes",
        ...replaceWhenNewer("updated_at", { id: "id", text: "text", author: "author", updatedAt: "updated_at" }),
    },
    wordOfDay: { table: "words_of_day", columns: { date: "date", ...WORD_COLUMNS } },
    cardSchedules: {
        table: "card_schedules",
        ...replaceWhenNewer("reviewed_at", {
            ...WORD_COLUMNS,
            dueAt: "due_at",
            reviewedAt: "reviewed_at",
            isKnown: "is_known",
            state: "state",
            stability: "stability",
            difficulty: "difficulty",
            scheduledDays: "scheduled_days",
            learningSteps: "learning_steps",
            reviewCount: "review_count",
            lapseCount: "lapse_count",
        }),
        booleanFields: ["isKnown"],
    },
    testSessions: {
        table: "test_sessions",
        columns: {
            kind: "kind",
            source: "source",
            types: "types",
            total: "total",
            correct: "correct",
            startedAt: "started_at",
        },
        listFields: ["types"],
    },
    quizProgress: {
        table: "quiz_progress",
        columns: { level: "level", bestStars: "best_stars" },
        conflictUpdate: "SET best_stars = excluded.best_stars WHERE excluded.best_stars > best_stars",
    },
    lessonProgress: {
        table: "lesson_progress",
        columns: { lessonId: "lesson_id", bestScore: "best_score", completedAt: "completed_at" },
        conflictUpdate: `
            SET best_score = max(best_score, excluded.best_score),
                completed_at = max(completed_at, excluded.completed_at)
            WHERE excluded.best_score > best_score OR excluded.completed_at > completed_at`,
    },
    gameScores: {
        table: "game_scores",
        columns: { gridSize: "grid_size", score: "score", durationSec: "duration_sec", playedAt: "played_at" },
    },
    studyDays: { table: "study_days", columns: { date: "date" } },
};
