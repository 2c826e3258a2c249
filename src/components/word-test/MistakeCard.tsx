import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { CORRECTION_ROWS } from "@/components/learn/answer-styles";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { formatPrompt } from "@/components/word-test/format-prompt";
import type { AnsweredQuestion } from "@/models/question";

type MistakeCardProps = { mistake: AnsweredQuestion; onPress: () => void };

/** A wrongly answered question, with the chosen answer beside the right one. It links to the word's entry. */
export default function MistakeCard({ mistake, onPress }: MistakeCardProps): ReactNode {
    const { t } = useTranslation("learn");
    const instruction = t(`test.instructions.${mistake.kind}`);
    const { options, selectedIndex, correctIndex } = mistake;
    const texts = { incorrect: options[selectedIndex].text, correct: options[correctIndex].text };
    const answerLabels = CORRECTION_ROWS.map(({ grade }) => t(`question.${grade}Option`, { option: texts[grade] }));

    return (
        <Pressable
            role="link"
            aria-label={[mistake.prompt.text, instruction, ...answerLabels].join("; ")}
            accessibilityHint={t("openEntry")}
            onPress={() => onPress()}
            className="flex-row items-center gap-2 rounded-card bg-card p-3.5 active:bg-border"
        >
            <View className="flex-1">
                <AppText variant="caption" color="muted">
                    {instruction}
                </AppText>
                <AppText variant="headword">{formatPrompt(mistake)}</AppText>
                <View className="mt-1 flex-row flex-wrap gap-x-4 gap-y-1">
                    {CORRECTION_ROWS.map(({ grade, icon, color }) => (
                        <View key={grade} className="max-w-full flex-row items-center gap-1.5">
                            <Icon name={icon} color={color} size={18} />
                            <AppText
                                variant={grade === "correct" ? "detailStrong" : "detail"}
                                color={color}
                                className="shrink"
                            >
                                {texts[grade]}
                            </AppText>
                        </View>
                    ))}
                </View>
            </View>
            <Icon name="chevron-forward" size={18} />
        </Pressable>
    );
}
