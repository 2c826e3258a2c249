import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import FilledSentence from "@/components/grammar/FilledSentence";
import AppText from "@/components/ui/AppText";
import SectionLabel from "@/components/ui/SectionLabel";
import { GAP_MARKER, type LessonQuestion } from "@/models/lesson";

type GapPromptProps = { question: LessonQuestion; isAnswered: boolean };

/** The sentence of a question. Once it is answered, the right option fills its gap. */
export default function GapPrompt({ question, isAnswered }: GapPromptProps): ReactNode {
    const { t } = useTranslation("grammar");
    const { prompt, correctOption } = question;

    return (
        <>
            <SectionLabel className="text-center">{t("instruction")}</SectionLabel>
            <AppText
                variant="headwordMedium"
                aria-label={prompt.replace(GAP_MARKER, isAnswered ? correctOption : t("gap"))}
                className="text-center"
            >
                {isAnswered ? <FilledSentence prompt={prompt} option={correctOption} /> : prompt}
            </AppText>
        </>
    );
}
