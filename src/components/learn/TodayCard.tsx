import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/controls/Button";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import SectionLabel from "@/components/ui/SectionLabel";
import type { LearnOverview } from "@/storage/study/learn-overview-storage";

type TodayCardProps = { overview: LearnOverview; onReview: () => void; onLearn: () => void };

function getStatus({ hasStudied, hasStudiedToday }: LearnOverview): "new" | "open" | "done" {
    if (!hasStudied) {
        return "new";
    }
    return hasStudiedToday ? "done" : "open";
}

/** The streak and today's next step: the due cards, or else an invitation to learn new words. */
export default function TodayCard({ overview, onReview, onLearn }: TodayCardProps): ReactNode {
    const { t } = useTranslation("learn");
    const { streakDayCount, dueWordCount } = overview;
    const hasDueWords = dueWordCount > 0;
    const status = getStatus(overview);

    return (
        <View className="gap-2 rounded-dialog bg-accent p-4">
            <View className="flex-row flex-wrap items-center justify-between gap-x-3">
                <SectionLabel color="on-accent">{t("today.title")}</SectionLabel>
                {streakDayCount > 0 && (
                    <View className="flex-row items-center gap-1">
                        <Icon name="flame" color="on-accent" size={16} />
                        <AppText variant="chip" color="on-accent">
                            {t("today.streak", { count: streakDayCount })}
                        </AppText>
                    </View>
                )}
            </View>
            <View className="mb-1">
                <AppText variant="headwordMedium" color="on-accent">
                    {hasDueWords ? t("today.dueWords", { count: dueWordCount }) : t(`today.${status}.title`)}
                </AppText>
                {!hasDueWords && (
                    <AppText variant="detail" color="on-accent">
                        {t(`today.${status}.message`)}
                    </AppText>
                )}
            </View>
            <Button
                variant="inverse"
                label={hasDueWords ? t("today.startReview") : t(`today.${status}.action`)}
                onPress={hasDueWords ? onReview : onLearn}
            />
        </View>
    );
}
