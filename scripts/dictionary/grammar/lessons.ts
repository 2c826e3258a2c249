import type { Lesson, LessonQuestion } from "@/models/lesson";

import { assertNoIssues, type LexiconIssue, listDataFiles, readDataLines } from "../lexicon/data-reader";
import { type LessonLine, parseLessonLine } from "./lesson-line";
import { formatLessonMarkdown } from "./lesson-markdown";

const MIN_QUESTION_COUNT = 6;
const FILE_NAME_PATTERN = /\/\d+-([a-z-]+)\.txt$/;

function readLessonLines(dataDirectory: string, file: string): { lines: LessonLine[]; issues: LexiconIssue[] } {
    const lines: LessonLine[] = [];
    const issues: LexiconIssue[] = [];
    for (const { line, text } of readDataLines(dataDirectory, file)) {
        const { success, data, error } = parseLessonLine(text);
        if (!success) {
            issues.push(
                ...error.issues.map(({ path, message }) => ({ file, line, message: [...path, message].join(": ") })),
            );
            continue;
        }
        const previous = lines.at(-1);
        if (data.kind === "tableRow" && previous?.kind === "tableRow" && data.value.length !== previous.value.length) {
            issues.push({ file, line, message: `expected ${previous.value.length} cells, got ${data.value.length}` });
            continue;
        }
        if (data.kind === "header" && previous !== undefined) {
            issues.push({ file, line, message: "expected the # header on the first line only" });
            continue;
        }
        lines.push(data);
    }
    return { lines, issues };
}

function listQuestions(lines: LessonLine[]): LessonQuestion[] {
    return lines
        .filter((line) => line.kind === "question")
        .map(({ value: { prompt, options, ...explanation } }) => ({
            prompt,
            options,
            correctOption: options[0],
            explanation,
        }));
}

/** Returns the lesson of `file`, or the message of a rule that the file as a whole violates. */
function compileLesson(file: string, lines: LessonLine[], previousLessons: Lesson[]): Lesson | { message: string } {
    const id = FILE_NAME_PATTERN.exec(file)?.[1];
    if (id === undefined || previousLessons.some((lesson) => lesson.id === id)) {
        return { message: "expected the file name NUMBER-ID.txt with a unique lowercase ID" };
    }
    const header = lines.at(0);
    if (header?.kind !== "header") {
        return { message: "expected a # header" };
    }
    const questions = listQuestions(lines);
    if (questions.length < MIN_QUESTION_COUNT) {
        return { message: `expected at least ${MIN_QUESTION_COUNT} questions, got ${questions.length}` };
    }
    const { level, keyForms, ...title } = header.value;
    const body = { en: formatLessonMarkdown(lines, "en"), sk: formatLessonMarkdown(lines, "sk") };
    return { id, level, title, keyForms, body, questions };
}

/** Reads the grammar lessons in file name order. Throws with the file and line of each malformed entry. */
export function readLessons(dataDirectory: string): Lesson[] {
    const files = listDataFiles(dataDirectory, "grammar").map((file) => ({
        file,
        ...readLessonLines(dataDirectory, file),
    }));
    assertNoIssues(files.flatMap(({ issues }) => issues));

    const lessons: Lesson[] = [];
    const fileIssues: LexiconIssue[] = [];
    for (const { file, lines } of files) {
        const result = compileLesson(file, lines, lessons);
        if ("message" in result) {
            fileIssues.push({ file, line: 1, message: result.message });
        } else {
            lessons.push(result);
        }
    }
    assertNoIssues(fileIssues);
    return lessons;
}
