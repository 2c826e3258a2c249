import type { Lesson, LessonSummary } from "@/models/lesson";
import type { Database } from "@/storage/database";

type SummaryRow = Omit<LessonSummary, "title"> & { title: string };
type LessonRow = SummaryRow & { body: string; questions: string };

const SUMMARY_COLUMNS = "id, level, key_forms AS keyForms, title";

function parseSummary(row: SummaryRow): LessonSummary {
    return { ...row, title: JSON.parse(row.title) };
}

/** Lists the grammar lessons in teaching order, without their text and questions. */
export async function listLessons(dictionary: Database): Promise<LessonSummary[]> {
    const rows = await dictionary.getAllAsync<SummaryRow>(
        `SELECT ${SUMMARY_COLUMNS} FROM grammar_lessons ORDER BY position`,
        [],
    );
    return rows.map(parseSummary);
}

/** Reads one lesson in both languages. Throws if `lessonId` is unknown. */
export async function getLesson(dictionary: Database, lessonId: string): Promise<Lesson> {
    const row = await dictionary.getFirstAsync<LessonRow>(
        `SELECT ${SUMMARY_COLUMNS}, body, questions FROM grammar_lessons WHERE id = ?`,
        [lessonId],
    );
    if (row === null) {
        throw new Error(`Unknown lessonId "${lessonId}"`);
    }
    return { ...parseSummary(row), body: JSON.parse(row.body), questions: JSON.parse(row.questions) };
}
