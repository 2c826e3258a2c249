import type { GameScore } from "@/models/word-grid";
import type { Database } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";
import { recordStudyDay } from "@/storage/user/study-day-storage";

const BEST_SCORE_COUNT = 5;

/** Lists the five best scores of each grid size, highest first. Of two equal scores the earlier ranks higher. */
export function listBestScores(user: Database): Promise<GameScore[]> {
    return user.getAllAsync(
        `SELECT grid_size AS gridSize, score, duration_sec AS durationSec, played_at AS playedAt
         FROM (
             SELECT *, row_number() OVER (PARTITION BY grid_size ORDER BY score DESC, played_at) AS score_rank
             FROM game_scores
         )
         WHERE score_rank <= ? ORDER BY grid_size, score_rank`,
        [BEST_SCORE_COUNT],
    );
}

/** Returns the grid size of the latest saved game, or null before the first. */
export async function getLastGridSize(user: Database): Promise<number | null> {
    const row = await user.getFirstAsync<{ grid_size: number }>(
        "SELECT grid_size FROM game_scores ORDER BY played_at DESC LIMIT 1",
        [],
    );
    return row?.grid_size ?? null;
}

/** Saves a finished game and counts its day for the streak. */
export function saveGameScore(user: Database, { gridSize, score, durationSec, playedAt }: GameScore): Promise<void> {
    return runInTransaction(user, async () => {
        await user.runAsync(
            "INSERT OR REPLACE INTO game_scores (grid_size, score, duration_sec, played_at) VALUES (?, ?, ?, ?)",
            [gridSize, score, durationSec, playedAt],
        );
        await recordStudyDay(user, new Date(playedAt));
    });
}
