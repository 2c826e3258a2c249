import type { LessonState } from "@/models/lesson";

/** Tests whether the quiz of `lesson` has been finished, with any score. */
export function isLessonCompleted(lesson: LessonState): boolean {
    return lesson.bestScore !== null;
}

/** Finds the first uncompleted lesson after `currentId`, wrapping around; without `currentId`, from the start. */
export function findNextLesson(lessons: LessonState[], currentId?: string): LessonState | undefined {
    const startIndex = lessons.findIndex((lesson) => lesson.id === currentId) + 1;
    return [...lessons.slice(startIndex), ...lessons].find((lesson) => !isLessonCompleted(lesson));
}
