import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import PromptWord from "@/components/learn/PromptWord";
import AppText from "@/components/ui/AppText";
import SectionLabel from "@/components/ui/SectionLabel";
import PartOfSpeechLabel from "@/components/word/PartOfSpeechLabel";
import { formatPrompt } from "@/components/word-test/format-prompt";
import type { Question } from "@/models/question";

type QuestionPromptProps = { question: Question };

/** The instruction of a question over the word that it asks about. */
export default function QuestionPrompt({ question }: QuestionPromptProps): ReactNode {
    const { t } = useTranslation("learn");
    const { ipa, hint } = question.prompt;

    return (
        <>
            <SectionLabel className="text-center">{t(`test.instructions.${question.kind}`)}</SectionLabel>
            <PromptWord text={formatPrompt(question)} ipa={hint === null ? ipa : null} />
            {hint === null ? (
                <PartOfSpeechLabel pos={question.pos} />
            ) : (
                <AppText color="muted" className="text-center">
                    {hint}
                </AppText>
            )}
        </>
    );
}
