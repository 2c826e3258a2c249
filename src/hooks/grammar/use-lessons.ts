import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabases, useRuntime } from "@/context/runtime-context";
import { isCorrectAnswer } from "@/domain/grammar/lesson-quiz";
import { calculateScore } from "@/domain/study/score";
import { useWriteMutation } from "@/hooks/use-write-mutation";
import type { Lesson, LessonAnswer, LessonState } from "@/models/lesson";
import { getLesson } from "@/storage/dictionary/lesson-storage";
import { listLessonStates } from "@/storage/study/lesson-state-storage";
import { saveLessonCompletion } from "@/storage/user/lesson-progress-storage";

/** Loads every grammar lesson with its best score. */
export function useLessons(): UseQueryResult<LessonState[]> {
    const databases = useDatabases();
    return useQuery({
        queryKey: ["lessons"],
        queryFn: () => listLessonStates(databases),
        meta: { tables: ["lesson_progress"] },
    });
}

/** Loads the text and questions of one lesson. */
export function useLesson(lessonId: string): UseQueryResult<Lesson> {
    const { dictionary } = useDatabases();
    return useQuery({ queryKey: ["lesson", lessonId], queryFn: () => getLesson(dictionary, lessonId) });
}

/** Scores the answers of a finished quiz and saves the lesson as completed. */
export function useCompleteLesson(lessonId: string): UseMutationResult<void, Error, LessonAnswer[]> {
    const { databases, services } = useRuntime();
    return useWriteMutation(["lesson_progress", "study_days"], (answers: LessonAnswer[]) => {
        const score = calculateScore(answers.filter(isCorrectAnswer).length, answers.length);
        return saveLessonCompletion(databases.user, lessonId, score, services.clock.getNow());
    });
}
