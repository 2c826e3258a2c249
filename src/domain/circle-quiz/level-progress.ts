import type { CircleLevel, LevelState, QuizProgress } from "@/models/circle-level";

/** Joins `levels` with `progress`. The first level is unlocked, and so is each completed level and its successor. */
export function applyProgress(levels: CircleLevel[], progress: QuizProgress[]): LevelState[] {
    const starsByLevel = new Map(progress.map(({ levelNumber, bestStars }) => [levelNumber, bestStars]));
    const getBestStars = (levelNumber: number): number => starsByLevel.get(levelNumber) ?? 0;

    return levels.map((level, index) => {
        const bestStars = getBestStars(level.levelNumber);
        const isUnlocked = index === 0 || bestStars > 0 || getBestStars(level.levelNumber - 1) > 0;
        return { ...level, bestStars, isUnlocked };
    });
}

/** Returns the first level that is not completed; undefined once all are. */
export function findCurrentLevel(levels: LevelState[]): LevelState | undefined {
    return levels.find((level) => level.bestStars === 0);
}
