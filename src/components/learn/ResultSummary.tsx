import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ResultHeader from "@/components/learn/ResultHeader";
import ScoreRing from "@/components/learn/ScoreRing";
import { calculateScore } from "@/domain/study/score";

type ResultSummaryProps = {
    correctCount: number;
    totalCount: number;
    /** Replaces "4 of 5 correct". */
    message?: string;
};

function getScoreBand(score: number): "perfect" | "high" | "medium" | "low" {
    if (score === 100) {
        return "perfect";
    }
    if (score >= 80) {
        return "high";
    }
    return score >= 50 ? "medium" : "low";
}

/** The result header of a scored run: the score ring, a heading and the count of correct answers. */
export default function ResultSummary({ correctCount, totalCount, message }: ResultSummaryProps): ReactNode {
    const { t } = useTranslation("learn");
    const score = calculateScore(correctCount, totalCount);

    return (
        <ResultHeader
            graphic={<ScoreRing score={score} />}
            spokenGraphic={t("result.scoreLabel", { score })}
            title={t(`result.headings.${getScoreBand(score)}`)}
            message={message ?? t("result.correctCount", { correctCount, totalCount })}
        />
    );
}
