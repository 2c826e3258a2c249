import type { Difficulty } from "@/models/level";

/** One level of the circle quiz. Its sentence is `textBefore`, `word` and `textAfter`; `translation` is the hint. */
export type CircleLevel = {
    levelNumber: number;
    difficulty: Difficulty;
    word: string;
    textBefore: string;
    textAfter: string;
    translation: string;
};

/** The stored result of a completed level. */
export type QuizProgress = { levelNumber: number; bestStars: number };

/** `bestStars` is 0 until the level is completed. */
export type LevelState = CircleLevel & QuizProgress & { isUnlocked: boolean };
