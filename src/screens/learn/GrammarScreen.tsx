import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import LevelSection from "@/components/grammar/LevelSection";
import NextLessonCard from "@/components/grammar/NextLessonCard";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import { findNextLesson } from "@/domain/grammar/lesson-progress";
import { useLessons } from "@/hooks/grammar/use-lessons";
import { LESSON_LEVELS } from "@/models/lesson";
import type { RootScreenProps } from "@/navigation/root-routes";

const SKELETON_ROWS = [{ height: 146 }, { height: 32 }, { height: 380 }];

/** The grammar lessons by level, with the user's progress. */
export default function GrammarScreen({ navigation }: RootScreenProps<"Grammar">): ReactNode {
    const { t } = useTranslation("grammar");
    const query = useLessons();

    function handleSelect(lessonId: string): void {
        navigation.navigate("GrammarLesson", { lessonId });
    }

    return (
        <Screen title={t("title")}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {(lessons) => (
                    <ScreenScrollView>
                        <NextLessonCard lesson={findNextLesson(lessons)} onSelect={handleSelect} />
                        {LESSON_LEVELS.map((level) => (
                            <LevelSection
                                key={level}
                                level={level}
                                lessons={lessons.filter((lesson) => lesson.level === level)}
                                onSelect={handleSelect}
                            />
                        ))}
                    </ScreenScrollView>
                )}
            </QueryView>
        </Screen>
    );
}
