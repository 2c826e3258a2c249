import { useState } from "react";

export type QuestionRun = {
    questionIndex: number;
    questionCount: number;
    /** The selected option of each question answered so far. */
    selectedIndexes: number[];
    /** The selected option of the current question; null until it is answered. */
    selectedIndex: number | null;
    selectOption: (optionIndex: number) => void;
    showNextQuestion: () => void;
};

/** Tracks a run of `questionCount` questions. The first answer to a question is final, and none can be skipped. */
export function useQuestionRun(questionCount: number): QuestionRun {
    const [questionIndex, setQuestionIndex] = useState(0);
    const [selectedIndexes, setSelectedIndexes] = useState<number[]>([]);

    return {
        questionIndex,
        questionCount,
        selectedIndexes,
        selectedIndex: selectedIndexes[questionIndex] ?? null,
        selectOption: (optionIndex) =>
            setSelectedIndexes((indexes) => (indexes.length > questionIndex ? indexes : [...indexes, optionIndex])),
        showNextQuestion: () => setQuestionIndex(Math.min(selectedIndexes.length, questionCount - 1)),
    };
}
