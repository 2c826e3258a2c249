import { type UseMutationResult, useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useDatabases } from "@/context/runtime-context";
import { useWriteMutation } from "@/hooks/use-write-mutation";
import type { GameScore } from "@/models/word-grid";
import { getLastGridSize, listBestScores, saveGameScore } from "@/storage/user/game-score-storage";
import { groupBy } from "@/utils/collections";

type GameScores = { bestScoresBySize: Map<number, GameScore[]>; lastGridSize: number | null };

/** Loads the word grid's best scores and the size that was played last. */
export function useGameScores(): UseQueryResult<GameScores> {
    const { user } = useDatabases();
    return useQuery({
        queryKey: ["game-scores"],
        queryFn: async () => ({
            bestScoresBySize: groupBy(await listBestScores(user), (gameScore) => gameScore.gridSize),
            lastGridSize: await getLastGridSize(user),
        }),
        meta: { tables: ["game_scores"] },
    });
}

/** Saves the score of a finished game. */
export function useSaveGameScore(): UseMutationResult<void, Error, GameScore> {
    const { user } = useDatabases();
    return useWriteMutation(["game_scores", "study_days"], (gameScore: GameScore) => saveGameScore(user, gameScore));
}
