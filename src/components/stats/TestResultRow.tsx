import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { calculateScore } from "@/domain/study/score";
import { useFormatDay } from "@/hooks/use-format-day";
import { TEST_SOURCES } from "@/models/question";
import type { TestResult } from "@/storage/user/test-session-storage";

type TestResultRowProps = { result: TestResult };

/** One finished test: its source, day and score. */
export default function TestResultRow({
    result: { source, total, correct, startedAt },
}: TestResultRowProps): ReactNode {
    const { t } = useTranslation(["learn", "stats"]);
    const formatDay = useFormatDay();
    // A restored backup can name any source.
    const knownSource = TEST_SOURCES.find((candidate) => candidate === source);

    return (
        <View accessible className="flex-row items-center gap-3 px-4 py-2.5">
            <View className="flex-1">
                <AppText>{knownSource ? t(`sources.options.${knownSource}`) : t("activities.test.title")}</AppText>
                <AppText variant="caption" color="muted">
                    {formatDay(new Date(startedAt))} ·{" "}
                    {t("result.correctCount", { correctCount: correct, totalCount: total })}
                </AppText>
            </View>
            <AppText variant="title">{t("stats:percent", { value: calculateScore(correct, total) })}</AppText>
        </View>
    );
}
