import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SliderRow from "@/components/controls/SliderRow";
import RowGroup from "@/components/ui/RowGroup";
import Section from "@/components/ui/Section";
import { useSourceWordCounts } from "@/hooks/learn/use-source-word-counts";
import { LANGUAGES } from "@/models/language";
import { QUESTION_COUNT_RANGE, type TestSource } from "@/models/question";

type QuestionCountPickerProps = { source: TestSource; value: number; onChange: (questionCount: number) => void };

/** Sets the length of a test, with a note when asking each word of `source` in both languages would not fill it. */
export default function QuestionCountPicker({ source, value, onChange }: QuestionCountPickerProps): ReactNode {
    const { t } = useTranslation("learn");
    const wordCount = useSourceWordCounts()[source] ?? Infinity;

    return (
        <Section footnote={wordCount * LANGUAGES.length < value ? t("test.shortSource") : undefined}>
            <RowGroup>
                <SliderRow
                    icon="list-outline"
                    label={t("test.countLabel")}
                    {...QUESTION_COUNT_RANGE}
                    value={value}
                    onChange={onChange}
                />
            </RowGroup>
        </Section>
    );
}
