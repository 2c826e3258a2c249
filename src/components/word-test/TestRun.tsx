import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import QuestionView from "@/components/learn/QuestionView";
import QuestionFeedback from "@/components/word-test/QuestionFeedback";
import QuestionPrompt from "@/components/word-test/QuestionPrompt";
import { useQuestionRun } from "@/hooks/learn/use-question-run";
import type { useSaveTest } from "@/hooks/learn/use-test";
import { useLeaveConfirmation } from "@/hooks/use-leave-confirmation";
import type { Question } from "@/models/question";
import { useRootNavigation } from "@/navigation/use-root-navigation";

type TestRunProps = {
    questions: Question[];
    /** Without it the answers are not saved. */
    saveMutation?: ReturnType<typeof useSaveTest>;
};

/** Asks `questions` one at a time, and then replaces the screen with the result. */
export default function TestRun({ questions, saveMutation }: TestRunProps): ReactNode {
    const { t } = useTranslation("learn");
    const navigation = useRootNavigation();
    const run = useQuestionRun(questions.length);
    const skipLeaveConfirmation = useLeaveConfirmation(true, "leaveRun");
    const question = questions[run.questionIndex];
    const answers = run.selectedIndexes.map((selectedIndex, index) => ({ ...questions[index], selectedIndex }));

    function showResult(): void {
        skipLeaveConfirmation();
        navigation.replace("TestResult", { answers });
    }

    function handleFinish(): void {
        if (saveMutation) {
            saveMutation.mutate(answers, { onSuccess: showResult });
        } else {
            showResult();
        }
    }

    return (
        <QuestionView
            run={run}
            prompt={<QuestionPrompt question={question} />}
            spokenPrompt={`${t(`test.instructions.${question.kind}`)} ${question.prompt.text}`}
            options={question.options.map((option) => option.text)}
            correctIndex={question.correctIndex}
            feedback={run.selectedIndex !== null && <QuestionFeedback answer={answers[run.questionIndex]} />}
            onFinish={handleFinish}
            isFinishing={saveMutation?.isPending}
        />
    );
}
