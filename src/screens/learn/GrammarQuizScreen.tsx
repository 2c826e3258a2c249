import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import GapPrompt from "@/components/grammar/GapPrompt";
import QuestionView from "@/components/learn/QuestionView";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import SectionLabel from "@/components/ui/SectionLabel";
import { useServices } from "@/context/runtime-context";
import { shuffleQuestions } from "@/domain/grammar/lesson-quiz";
import { useCompleteLesson } from "@/hooks/grammar/use-lessons";
import { useQuestionRun } from "@/hooks/learn/use-question-run";
import { useLeaveConfirmation } from "@/hooks/use-leave-confirmation";
import { GAP_MARKER } from "@/models/lesson";
import type { RootScreenProps } from "@/navigation/root-routes";

/** Asks a lesson's questions in random order, explains each answer, and saves the score. */
export default function GrammarQuizScreen({ route, navigation }: RootScreenProps<"GrammarQuiz">): ReactNode {
    const { t } = useTranslation("grammar");
    const { random } = useServices();
    const { lessonId, lang } = route.params;
    const [questions] = useState(() => shuffleQuestions(route.params.questions, random.createSeed()));
    const run = useQuestionRun(questions.length);
    const completeMutation = useCompleteLesson(lessonId);
    const skipLeaveConfirmation = useLeaveConfirmation(true, "leaveRun");
    const question = questions[run.questionIndex];

    function handleFinish(): void {
        const answers = questions.map((item, index) => ({
            ...item,
            selectedOption: item.options[run.selectedIndexes[index]],
        }));
        completeMutation.mutate(answers, {
            onSuccess: () => {
                skipLeaveConfirmation();
                navigation.replace("GrammarResult", { lessonId, lang, answers });
            },
        });
    }

    return (
        <QuestionView
            run={run}
            prompt={<GapPrompt question={question} isAnswered={run.selectedIndex !== null} />}
            spokenPrompt={question.prompt.replace(GAP_MARKER, t("gap"))}
            options={question.options}
            correctIndex={question.options.indexOf(question.correctOption)}
            feedback={
                <Card className="gap-1">
                    <SectionLabel color="accent">{t("explanation")}</SectionLabel>
                    <AppText variant="detail">{question.explanation[lang]}</AppText>
                </Card>
            }
            onFinish={handleFinish}
            isFinishing={completeMutation.isPending}
        />
    );
}
