import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import Icon from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";
import { isLessonCompleted } from "@/domain/grammar/lesson-progress";
import { useInterfaceLanguage } from "@/hooks/use-interface-language";
import type { LessonState } from "@/models/lesson";

/** Fits the longest word of any title. With less width beside it, the score moves under the title. */
const MIN_TITLE_WIDTH_EM = 8;

type LessonRowProps = { lesson: LessonState; onPress: () => void };

/** A lesson in the list, with a check mark and its best score once it is completed. */
export default function LessonRow({ lesson, onPress }: LessonRowProps): ReactNode {
    const { t } = useTranslation(["grammar", "stats"]);
    const lang = useInterfaceLanguage();
    const { typography } = useTheme();
    const isCompleted = isLessonCompleted(lesson);
    const status = isCompleted ? t("bestScore", { score: lesson.bestScore }) : t("notCompleted");

    return (
        <Pressable
            role="button"
            aria-label={`${lesson.title[lang]}, ${status}`}
            onPress={() => onPress()}
            className="min-h-14 flex-row items-center gap-3 px-4 py-2.5 active:bg-border"
        >
            <Icon
                name={isCompleted ? "checkmark-circle" : "ellipse-outline"}
                color={isCompleted ? "success" : "muted"}
                size={22}
            />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
                <View className="flex-1" style={{ minWidth: typography.body.fontSize * MIN_TITLE_WIDTH_EM }}>
                    <AppText>{lesson.title[lang]}</AppText>
                    <AppText variant="example" color="muted">
                        {lesson.keyForms}
                    </AppText>
                </View>
                {isCompleted && <Badge label={t("stats:percent", { value: lesson.bestScore })} />}
            </View>
            {!isCompleted && <Icon name="chevron-forward" size={18} />}
        </Pressable>
    );
}
