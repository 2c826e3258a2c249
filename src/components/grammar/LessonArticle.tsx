import type { ReactNode } from "react";
import { View } from "react-native";
import { useMarkdown } from "react-native-marked";

import { LessonRenderer } from "@/components/grammar/lesson-renderer";
import AppText from "@/components/ui/AppText";
import Badge from "@/components/ui/Badge";
import type { Language } from "@/models/language";
import type { Lesson } from "@/models/lesson";

type LessonArticleProps = { lesson: Lesson; lang: Language };

/** The title and text of a lesson in `lang`. */
export default function LessonArticle({ lesson, lang }: LessonArticleProps): ReactNode {
    const blocks = useMarkdown(lesson.body[lang], { renderer: new LessonRenderer() });

    return (
        <View className="gap-3">
            <View className="gap-1">
                <AppText role="heading" variant="headwordMedium">
                    {lesson.title[lang]}
                </AppText>
                <View className="flex-row items-center gap-2">
                    <Badge label={lesson.level} />
                    <AppText variant="example" color="muted" className="flex-1">
                        {lesson.keyForms}
                    </AppText>
                </View>
            </View>
            {blocks}
        </View>
    );
}
