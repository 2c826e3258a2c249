import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ActivityTile, { type Activity } from "@/components/learn/ActivityTile";
import Section from "@/components/ui/Section";
import type { LearnOverview } from "@/storage/study/learn-overview-storage";

const SECTIONS = [
    { name: "practice", activities: ["flashCards", "test", "grammar", "quotes"] },
    { name: "play", activities: ["circleQuiz", "wordGrid"] },
] as const;

type ActivitySectionsProps = { overview: LearnOverview };

function describeProgress(overview: LearnOverview, t: TFunction<"learn">): Record<Activity, string | null> {
    const { knownWordCount, lastTestScore, userQuoteCount, starCount, bestGridScore } = overview;
    const { completedLessonCount: completedCount, lessonCount: totalCount, highestCompletedLevel: level } = overview;
    return {
        flashCards: knownWordCount > 0 ? t("activities.flashCards.progress", { count: knownWordCount }) : null,
        test: lastTestScore !== null ? t("activities.test.progress", { score: lastTestScore }) : null,
        grammar: completedCount > 0 ? t("activities.grammar.progress", { completedCount, totalCount }) : null,
        quotes: userQuoteCount > 0 ? t("activities.quotes.progress", { count: userQuoteCount }) : null,
        circleQuiz: level > 0 ? t("activities.circleQuiz.progress", { level, count: starCount }) : null,
        wordGrid: bestGridScore > 0 ? t("activities.wordGrid.progress", { score: bestGridScore }) : null,
    };
}

/** A tile with its progress for each learning activity. */
export default function ActivitySections({ overview }: ActivitySectionsProps): ReactNode {
    const { t } = useTranslation("learn");
    const progress = describeProgress(overview, t);

    return SECTIONS.map(({ name, activities }) => (
        <Section key={name} title={t(`sections.${name}`)}>
            <View className="flex-row flex-wrap gap-2.5">
                {activities.map((activity) => (
                    <ActivityTile key={activity} activity={activity} progress={progress[activity]} />
                ))}
            </View>
        </Section>
    ));
}
