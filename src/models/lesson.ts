import type { LocalizedText } from "@/models/localized-text";

export const LESSON_LEVELS = ["A1", "A2", "B1", "B2"] as const;
export type LessonLevel = (typeof LESSON_LEVELS)[number];

/** Marks the position of the answer in a question's prompt. */
export const GAP_MARKER = "___";

export type LessonQuestion = { prompt: string; options: string[]; correctOption: string; explanation: LocalizedText };
export type LessonAnswer = LessonQuestion & { selectedOption: string };

/** `keyForms` is a sample of the English forms that the lesson teaches. */
export type LessonSummary = { id: string; level: LessonLevel; title: LocalizedText; keyForms: string };

/** `body` is Markdown. */
export type Lesson = LessonSummary & { body: LocalizedText; questions: LessonQuestion[] };

/** `bestScore` is null until the lesson's quiz has been finished. */
export type LessonState = LessonSummary & { bestScore: number | null };
