import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, ScrollView, View } from "react-native";

import Button from "@/components/controls/Button";
import type { AnswerGrade } from "@/components/learn/answer-styles";
import AnswerOption from "@/components/learn/AnswerOption";
import RunProgress from "@/components/learn/RunProgress";
import Screen from "@/components/ui/Screen";
import ScreenFooter from "@/components/ui/ScreenFooter";
import { useServices } from "@/context/runtime-context";
import type { QuestionRun } from "@/hooks/learn/use-question-run";
import { useAnnouncement } from "@/hooks/use-announcement";

type QuestionViewProps = {
    run: QuestionRun;
    prompt: ReactNode;
    /** The text of `prompt`, which a screen reader announces after the question's position. */
    spokenPrompt: string;
    options: string[];
    correctIndex: number;
    /** Shown under the options once the question is answered. */
    feedback?: ReactNode;
    /** Called by the button of the last question. */
    onFinish: () => void;
    isFinishing?: boolean;
};

/** A screen that asks the current question of `run` and grades the answer at once. */
export default function QuestionView({
    run,
    prompt,
    spokenPrompt,
    options,
    correctIndex,
    feedback,
    onFinish,
    isFinishing = false,
}: QuestionViewProps): ReactNode {
    const { t } = useTranslation(["learn", "common"]);
    const { haptics } = useServices();
    const scrollViewRef = useRef<ScrollView>(null);
    const isAnswered = run.selectedIndex !== null;
    const isLastQuestion = run.questionIndex === run.questionCount - 1;
    const progress = { position: run.questionIndex + 1, totalCount: run.questionCount };
    useAnnouncement(t("question.announcement", { ...progress, prompt: spokenPrompt }));

    function getGrade(optionIndex: number): AnswerGrade | null {
        if (isAnswered && optionIndex === correctIndex) {
            return "correct";
        }
        return optionIndex === run.selectedIndex ? "incorrect" : null;
    }

    function handleSelect(optionIndex: number): void {
        run.selectOption(optionIndex);
        if (optionIndex === correctIndex) {
            haptics.playSuccess();
            AccessibilityInfo.announceForAccessibility(t("question.correct"));
        } else {
            haptics.playError();
            AccessibilityInfo.announceForAccessibility(t("question.incorrect", { option: options[correctIndex] }));
        }
    }

    function handleContentSizeChange(): void {
        // On a small screen the feedback appears below the visible area.
        if (isAnswered) {
            scrollViewRef.current?.scrollToEnd();
        }
    }

    return (
        <Screen kind="modal" title={t("position", progress)}>
            <RunProgress completedCount={run.selectedIndexes.length} totalCount={run.questionCount} />
            <ScrollView
                key={run.questionIndex}
                ref={scrollViewRef}
                contentContainerClassName="grow px-4 pb-2"
                onContentSizeChange={handleContentSizeChange}
            >
                {/* The two spacers collapse before the feedback makes the content scroll. */}
                <View className="max-h-8 grow" />
                <View testID="question-prompt" className="min-h-32 items-center justify-center gap-1 pb-3 pt-1">
                    {prompt}
                </View>
                <View className="max-h-8 grow" />
                <View className="gap-2.5">
                    {options.map((option, optionIndex) => (
                        <AnswerOption
                            key={option}
                            label={option}
                            grade={getGrade(optionIndex)}
                            isDisabled={isAnswered}
                            onPress={() => handleSelect(optionIndex)}
                        />
                    ))}
                    {isAnswered && feedback}
                </View>
            </ScrollView>
            <ScreenFooter>
                <Button
                    label={isLastQuestion ? t("question.finish") : t("common:actions.next")}
                    isDisabled={!isAnswered}
                    isBusy={isFinishing}
                    onPress={isLastQuestion ? onFinish : run.showNextQuestion}
                />
            </ScreenFooter>
        </Screen>
    );
}
