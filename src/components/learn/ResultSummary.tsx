import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ScoreRing from "@/components/learn/ScoreRing";
import AppText from "@/components/ui/AppText";
import { calculateScore } from "@/domain/study/score";

type ResultSummaryProps = {
    correctCount: number;
    totalCount: number;
    /** Replaces "4 of 5 correct". */
    message?: string;
};

function getVerdict(score: number): "perfect" | "high" | "medium" | "low" {
    if (score === 100) {
        return "perfect";
    }
    if (score >= 80) {
        return "high";
    }
    return score >= 50 ? "medium" : "low";
}

/** The top of a result screen: the score ring, a verdict and the count of correct answers. */
export default function ResultSummary({ correctCount, totalCount, message }: ResultSummaryProps): ReactNode {
    const { t } = useTranslation("learn");
    const score = calculateScore(correctCount, totalCount);

    return (
        <View className="items-center pt-2">
            <ScoreRing score={score} />
            <AppText role="heading" variant="headwordMedium" className="mt-3 text-center">
                {t(`result.verdicts.${getVerdict(score)}`)}
            </AppText>
            <AppText color="muted" className="text-center">
                {message ?? t("result.correctCount", { correctCount, totalCount })}
            </AppText>
        </View>
    );
}
