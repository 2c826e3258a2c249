import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ParagraphStyleContext } from "@/components/grammar/paragraph-style-context";
import Card from "@/components/ui/Card";
import Icon from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";

const ROWS = [
    { state: "wrong", icon: "close-circle", color: "error" },
    { state: "right", icon: "checkmark-circle", color: "success" },
] as const;

type CorrectionCardProps = { wrong: ReactNode; right: ReactNode; explanation: ReactNode };

/** A wrong sentence, its correction and the reason. All three are `LessonParagraph` elements. */
export default function CorrectionCard({ explanation, ...sentences }: CorrectionCardProps): ReactNode {
    const { t } = useTranslation("grammar");
    const { typography } = useTheme();

    return (
        <Card className="gap-1.5">
            {ROWS.map(({ state, icon, color }) => (
                <View key={state} className="flex-row gap-2">
                    <View
                        accessible
                        role="img"
                        aria-label={t(state)}
                        className="justify-center"
                        style={{ height: typography.body.lineHeight }}
                    >
                        <Icon name={icon} color={color} size={18} />
                    </View>
                    <View className="flex-1">
                        <ParagraphStyleContext value={{ color }}>{sentences[state]}</ParagraphStyleContext>
                    </View>
                </View>
            ))}
            <ParagraphStyleContext value={{ variant: "detail" }}>{explanation}</ParagraphStyleContext>
        </Card>
    );
}
