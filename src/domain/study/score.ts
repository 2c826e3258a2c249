import type { AnsweredQuestion } from "@/models/question";

/** Returns the rounded percentage of correct answers. Multiplying first keeps 23 of 40 at exactly 57.5, so 58. */
export function calculateScore(correctCount: number, totalCount: number): number {
    return totalCount === 0 ? 0 : Math.round((correctCount * 100) / totalCount);
}

/** Lists the wrongly answered questions. */
export function listMistakes(answers: AnsweredQuestion[]): AnsweredQuestion[] {
    return answers.filter(({ selectedIndex, correctIndex }) => selectedIndex !== correctIndex);
}
