import type { LessonAnswer, LessonQuestion } from "@/models/lesson";
import { createSeededRandom, shuffleItems } from "@/utils/random";

/** Shuffles `questions` and the options of each, so that no position gives an answer away. */
export function shuffleQuestions(questions: LessonQuestion[], seed: number): LessonQuestion[] {
    const random = createSeededRandom(seed);
    return shuffleItems(questions, random).map((question) => ({
        ...question,
        options: shuffleItems(question.options, random),
    }));
}

/** Tests whether the selected option of `answer` is the right one. */
export function isCorrectAnswer(answer: LessonAnswer): boolean {
    return answer.selectedOption === answer.correctOption;
}
