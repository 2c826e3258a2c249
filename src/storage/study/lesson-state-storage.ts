import type { LessonState } from "@/models/lesson";
import type { Databases } from "@/storage/database";
import { listLessons } from "@/storage/dictionary/lesson-storage";
import { getLessonScores } from "@/storage/user/lesson-progress-storage";

/** Lists the bundled lessons with their best scores. A score of an unknown lesson id is ignored. */
export async function listLessonStates({ dictionary, user }: Databases): Promise<LessonState[]> {
    const [lessons, scores] = await Promise.all([listLessons(dictionary), getLessonScores(user)]);
    return lessons.map((lesson) => ({ ...lesson, bestScore: scores.get(lesson.id) ?? null }));
}
