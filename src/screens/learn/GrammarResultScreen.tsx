import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import AnswerCorrection from "@/components/grammar/AnswerCorrection";
import ResultSummary from "@/components/learn/ResultSummary";
import Screen from "@/components/ui/Screen";
import ScreenFooter from "@/components/ui/ScreenFooter";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import { findNextLesson } from "@/domain/grammar/lesson-progress";
import { isCorrectAnswer } from "@/domain/grammar/lesson-quiz";
import { useLessons } from "@/hooks/grammar/use-lessons";
import type { RootScreenProps } from "@/navigation/root-routes";

const MAX_ACTION_COUNT = 2;

/** The score of a lesson's quiz, its wrong answers with explanations, and the next step. */
export default function GrammarResultScreen({ route, navigation }: RootScreenProps<"GrammarResult">): ReactNode {
    const { t } = useTranslation(["grammar", "learn"]);
    const { lessonId, lang, answers } = route.params;
    const nextLesson = findNextLesson(useLessons().data ?? [], lessonId);
    const mistakes = answers.filter((answer) => !isCorrectAnswer(answer));
    const actions = [
        mistakes.length > 0 && {
            label: t("retryQuiz"),
            onPress: () => navigation.replace("GrammarQuiz", { lessonId, lang, questions: answers }),
        },
        nextLesson !== undefined && {
            label: t("nextLesson"),
            onPress: () => navigation.popTo("GrammarLesson", { lessonId: nextLesson.id, lang }),
        },
        { label: t("allLessons"), onPress: () => navigation.popTo("Grammar") },
    ].filter((action) => action !== false);

    return (
        <Screen kind="modal" title={t("learn:result.title")}>
            <ScreenScrollView>
                <ResultSummary correctCount={answers.length - mistakes.length} totalCount={answers.length} />
                {mistakes.length > 0 && (
                    <Section title={t("learn:result.mistakes", { mistakeCount: mistakes.length })}>
                        {mistakes.map((answer) => (
                            <AnswerCorrection key={answer.prompt} answer={answer} lang={lang} />
                        ))}
                    </Section>
                )}
            </ScreenScrollView>
            <ScreenFooter>
                {actions.slice(0, MAX_ACTION_COUNT).map((action, index) => (
                    <Button key={action.label} variant={index === 0 ? "primary" : "secondary"} {...action} />
                ))}
            </ScreenFooter>
        </Screen>
    );
}
