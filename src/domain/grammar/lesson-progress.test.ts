import type { LessonState } from "@/models/lesson";

import { findNextLesson } from "./lesson-progress";

function createLesson(bestScore: number | null, index: number): LessonState {
    return { id: "abc"[index], level: "A1", title: { en: "", sk: "" }, keyForms: "", bestScore };
}

test.each([
    { scores: [0, null, null], currentId: undefined, expectedId: "b" },
    { scores: [null, 50, null], currentId: "b", expectedId: "c" },
    { scores: [null, 50, 50], currentId: "b", expectedId: "a" },
    { scores: [50, 50, 50], currentId: "a", expectedId: undefined },
])("with scores $scores, the lesson after $currentId is $expectedId", ({ scores, currentId, expectedId }) => {
    expect(findNextLesson(scores.map(createLesson), currentId)?.id).toBe(expectedId);
});
