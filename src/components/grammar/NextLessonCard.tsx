import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Button from "@/components/controls/Button";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import SectionLabel from "@/components/ui/SectionLabel";
import { useInterfaceLanguage } from "@/hooks/use-interface-language";
import type { LessonSummary } from "@/models/lesson";

type NextLessonCardProps = { lesson: LessonSummary | undefined; onSelect: (lessonId: string) => void };

/** Offers `lesson` as the next one, or without it says that all are completed. */
export default function NextLessonCard({ lesson, onSelect }: NextLessonCardProps): ReactNode {
    const { t } = useTranslation("grammar");
    const lang = useInterfaceLanguage();

    if (lesson === undefined) {
        return <Banner tone="success" message={t("allCompleted")} />;
    }

    return (
        <View className="gap-1 rounded-card bg-accent p-4">
            <SectionLabel color="on-accent">{`${t("upNext")} · ${lesson.level}`}</SectionLabel>
            <AppText variant="headwordMedium" color="on-accent">
                {lesson.title[lang]}
            </AppText>
            <Button variant="inverse" label={t("openLesson")} onPress={() => onSelect(lesson.id)} className="mt-2" />
        </View>
    );
}
