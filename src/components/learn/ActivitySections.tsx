import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ActivityTile from "@/components/learn/ActivityTile";
import Section from "@/components/ui/Section";
import type { LearnOverview } from "@/storage/study/learn-overview-storage";

const LESSON_COUNT = 30;

type ActivitySectionsProps = { overview: LearnOverview };

/** A tile with its progress for each learning activity. */
export default function ActivitySections({ overview }: ActivitySectionsProps): ReactNode {
    const { t } = useTranslation("learn");
    const { knownWordCount, lastTestScore, completedLessonCount, ownQuoteCount } = overview;
    const { highestCompletedLevel, starCount, bestGridScore } = overview;

    return (
        <>
            <Section title={t("sections.practice")}>
                <View className="flex-row flex-wrap gap-2.5">
                    <ActivityTile
                        activity="flashCards"
                        isStarted={knownWordCount > 0}
                        progress={t("activities.flashCards.progress", { count: knownWordCount })}
                    />
                    <ActivityTile
                        activity="test"
                        isStarted={lastTestScore !== null}
                        progress={t("activities.test.progress", { score: lastTestScore })}
                    />
                    <ActivityTile
                        activity="grammar"
                        isStarted={completedLessonCount > 0}
                        progress={t("activities.grammar.progress", {
                            completedCount: completedLessonCount,
                            totalCount: LESSON_COUNT,
                        })}
                    />
                    <ActivityTile
                        activity="quotes"
                        isStarted={ownQuoteCount > 0}
                        progress={t("activities.quotes.progress", { count: ownQuoteCount })}
                    />
                </View>
            </Section>
            <Section title={t("sections.play")}>
                <View className="flex-row gap-2.5">
                    <ActivityTile
                        activity="circleQuiz"
                        isStarted={highestCompletedLevel > 0}
                        progress={t("activities.circleQuiz.progress", {
                            level: highestCompletedLevel,
                            count: starCount,
                        })}
                    />
                    <ActivityTile
                        activity="wordGrid"
                        isStarted={bestGridScore > 0}
                        progress={t("activities.wordGrid.progress", { score: bestGridScore })}
                    />
                </View>
            </Section>
        </>
    );
}
