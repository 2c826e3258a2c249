import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ParagraphStyleContext } from "@/components/grammar/paragraph-style-context";
import { CORRECTION_ROWS } from "@/components/learn/answer-styles";
import Card from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";

type CorrectionCardProps = { incorrect: ReactNode; correct: ReactNode; explanation: ReactNode };

/** An incorrect sentence, its correction and the reason. All three are `LessonParagraph` elements. */
export default function CorrectionCard({ explanation, ...sentences }: CorrectionCardProps): ReactNode {
    const { t } = useTranslation("grammar");
    const { typography } = useTheme();

    return (
        <Card className="gap-1.5">
            {CORRECTION_ROWS.map(({ grade, icon, color }) => (
                <View key={grade} className="flex-row gap-2">
                    <View
                        accessible
                        role="img"
                        aria-label={t(grade)}
                        className="justify-center"
                        style={{ height: typography.body.lineHeight }}
                    >
                        <Icon name={icon} color={color} size={18} />
                    </View>
                    <View className="flex-1">
                        <ParagraphStyleContext value={{ color }}>{sentences[grade]}</ParagraphStyleContext>
                    </View>
                </View>
            ))}
            <ParagraphStyleContext value={{ variant: "detail" }}>{explanation}</ParagraphStyleContext>
        </Card>
    );
}
