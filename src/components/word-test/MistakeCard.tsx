import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { formatPrompt } from "@/components/word-test/format-prompt";
import type { AnsweredQuestion } from "@/models/question";

type MistakeCardProps = { mistake: AnsweredQuestion; onPress: () => void };

/** A wrongly answered question, with the chosen answer beside the right one. It links to the word's entry. */
export default function MistakeCard({ mistake, onPress }: MistakeCardProps): ReactNode {
    const { t } = useTranslation("learn");
    const instruction = t(`test.instructions.${mistake.kind}`);
    const answers = [
        { state: "wrong", icon: "close-circle", color: "error", option: mistake.options[mistake.selectedIndex].text },
        {
            state: "right",
            icon: "checkmark-circle",
            color: "success",
            option: mistake.options[mistake.correctIndex].text,
        },
    ] as const;
    const answerLabels = answers.map(({ state, option }) => t(`question.${state}Option`, { option }));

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
                    {answers.map(({ state, icon, color, option }) => (
                        <View key={state} className="max-w-full flex-row items-center gap-1.5">
                            <Icon name={icon} color={color} size={18} />
                            <AppText
                                variant={state === "right" ? "detailStrong" : "detail"}
                                color={color}
                                className="shrink"
                            >
                                {option}
                            </AppText>
                        </View>
                    ))}
                </View>
            </View>
            <Icon name="chevron-forward" size={18} />
        </Pressable>
    );
}
