import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";

import { useDatabases, useRuntime } from "@/context/runtime-context";
import { listMistakes } from "@/domain/study/score";
import { useWriteMutation } from "@/hooks/use-write-mutation";
import type { AnsweredQuestion, Question, TestOptions } from "@/models/question";
import { createTest } from "@/storage/study/test-storage";
import { saveTestSession } from "@/storage/user/test-session-storage";

/** Creates the questions of one run. No write refreshes them. */
export function useTestQuestions(options: TestOptions): UseQueryResult<Question[]> {
    const databases = useDatabases();

    return useQuery({ queryKey: ["test", options], queryFn: () => createTest(databases, options), gcTime: 0 });
}

/** Saves the answers to a test that started when the calling component was mounted. */
export function useSaveTest({ source, types }: TestOptions): UseMutationResult<void, Error, AnsweredQuestion[]> {
    const { databases, services } = useRuntime();
    const [startedAt] = useState(() => services.clock.getNow().toISOString());

    return useWriteMutation(["test_sessions", "study_days"], (answers: AnsweredQuestion[]) => {
        const counts = { total: answers.length, correct: answers.length - listMistakes(answers).length };
        return saveTestSession(
            databases.user,
            { kind: "mcq", source, types, ...counts, startedAt },
            services.clock.getNow(),
        );
    });
}
