import { readLessons } from "../grammar/lessons";
import { insertRows, type TableWriter } from "./table-writer";

// `title`, `body` and `questions` are JSON.
const SCHEMA = `
CREATE TABLE grammar_lessons (
    position INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    level TEXT NOT NULL,
    key_forms TEXT NOT NULL,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    questions TEXT NOT NULL
);`;

/** Writes the grammar lessons with their questions. */
export const writeLessonTables: TableWriter = (connection, context) => {
    const rows = readLessons(context.dataDirectory).map((lesson, index) => [
        index + 1,
        lesson.id,
        lesson.level,
        lesson.keyForms,
        JSON.stringify(lesson.title),
        JSON.stringify(lesson.body),
        JSON.stringify(lesson.questions),
    ]);

    connection.exec(SCHEMA);
    insertRows(connection, "grammar_lessons", rows);
};
