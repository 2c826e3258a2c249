import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import LessonRow from "@/components/grammar/LessonRow";
import AppText from "@/components/ui/AppText";
import ProgressBar from "@/components/ui/ProgressBar";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import SectionLabel from "@/components/ui/SectionLabel";
import { isLessonCompleted } from "@/domain/grammar/lesson-progress";
import type { LessonLevel, LessonState } from "@/models/lesson";

type LevelSectionProps = { level: LessonLevel; lessons: LessonState[]; onSelect: (lessonId: string) => void };

/** The lessons of one level under its progress bar. */
export default function LevelSection({ level, lessons, onSelect }: LevelSectionProps): ReactNode {
    const { t } = useTranslation(["grammar", "learn"]);
    const title = `${level} · ${t(`learn:levels.${level}`)}`;
    const completedCount = lessons.filter(isLessonCompleted).length;

    return (
        <Section>
            <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
                <SectionLabel>{title}</SectionLabel>
                <AppText variant="caption" color="muted">
                    {t("levelProgress", { completedCount, totalCount: lessons.length })}
                </AppText>
            </View>
            <ProgressBar value={completedCount} max={lessons.length} label={title} />
            <RowGroup>
                {lessons.map((lesson) => (
                    <LessonRow key={lesson.id} lesson={lesson} onPress={() => onSelect(lesson.id)} />
                ))}
            </RowGroup>
        </Section>
    );
}
