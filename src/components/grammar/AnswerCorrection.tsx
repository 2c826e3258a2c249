import type { ReactNode } from "react";

import CorrectionCard from "@/components/grammar/CorrectionCard";
import FilledSentence from "@/components/grammar/FilledSentence";
import LessonParagraph from "@/components/grammar/LessonParagraph";
import type { Language } from "@/models/language";
import type { LessonAnswer } from "@/models/lesson";

type AnswerCorrectionProps = { answer: LessonAnswer; lang: Language };

/** A wrongly answered question as the chosen sentence and the right one, explained in `lang`. */
export default function AnswerCorrection({ answer, lang }: AnswerCorrectionProps): ReactNode {
    const [incorrect, correct] = [answer.selectedOption, answer.correctOption].map((option) => (
        <LessonParagraph key={option}>
            <FilledSentence prompt={answer.prompt} option={option} />
        </LessonParagraph>
    ));

    return (
        <CorrectionCard
            incorrect={incorrect}
            correct={correct}
            explanation={<LessonParagraph>{answer.explanation[lang]}</LessonParagraph>}
        />
    );
}
