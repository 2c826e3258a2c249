import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AnswerCorrection from "@/components/grammar/AnswerCorrection";
import ResultFooter from "@/components/learn/ResultFooter";
import ResultSummary from "@/components/learn/ResultSummary";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import { findNextLesson } from "@/domain/grammar/lesson-progress";
import { isCorrectAnswer } from "@/domain/grammar/lesson-quiz";
import { useLessons } from "@/hooks/grammar/use-lessons";
import type { RootScreenProps } from "@/navigation/root-routes";

/** The score of a lesson's quiz, its wrong answers with explanations, and the next step. */
export default function GrammarResultScreen({ route, navigation }: RootScreenProps<"GrammarResult">): ReactNode {
    const { t } = useTranslation(["grammar", "learn"]);
    const { lessonId, lang, answers } = route.params;
    const nextLesson = findNextLesson(useLessons().data ?? [], lessonId);
    const mistakes = answers.filter((answer) => !isCorrectAnswer(answer));
    const [primaryAction, secondaryAction] = [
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
            <ResultFooter primaryAction={primaryAction} secondaryAction={secondaryAction} />
        </Screen>
    );
}
