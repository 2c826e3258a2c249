import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabases } from "@/context/runtime-context";
import { applyProgress } from "@/domain/circle-quiz/level-progress";
import type { LevelState } from "@/models/circle-level";
import { listCircleLevels } from "@/storage/dictionary/circle-level-storage";
import { listQuizProgress } from "@/storage/user/quiz-progress-storage";

/** Loads every level of the circle quiz with its lock and best stars. */
export function useCircleLevels(): UseQueryResult<LevelState[]> {
    const { dictionary, user } = useDatabases();
    return useQuery({
        queryKey: ["circle-levels"],
        queryFn: async () => applyProgress(await listCircleLevels(dictionary), await listQuizProgress(user)),
        meta: { tables: ["quiz_progress"] },
    });
}
