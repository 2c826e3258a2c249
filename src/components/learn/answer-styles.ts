/** The icon and color of a graded answer. */
export const ANSWER_STYLES = {
    correct: { icon: "checkmark-circle", color: "success" },
    incorrect: { icon: "close-circle", color: "error" },
} as const;

export type AnswerGrade = keyof typeof ANSWER_STYLES;

/** The rows of a correction, in display order. */
export const CORRECTION_ROWS = (["incorrect", "correct"] as const).map((grade) => ({ grade, ...ANSWER_STYLES[grade] }));
