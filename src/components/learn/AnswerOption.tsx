import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { ANSWER_STYLES, type AnswerGrade } from "@/components/learn/answer-styles";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { useFittedTextStyle } from "@/hooks/use-fitted-text-style";

/** The gutters, the padding and the icon of a graded option. */
const HORIZONTAL_INSET = 98;

// The padding compensates for the border width, so that an option keeps its size when it is graded.
const CLASS_NAMES = {
    ungraded: "border border-border bg-background px-[15px] py-[11px]",
    correct: "border-2 border-success bg-success-soft px-3.5 py-2.5",
    incorrect: "border-2 border-error bg-error-soft px-3.5 py-2.5",
};

type AnswerOptionProps = { label: string; grade: AnswerGrade | null; isDisabled: boolean; onPress: () => void };

/** One option of a multiple-choice question. `grade` is shown by icon and label as well as by color. */
export default function AnswerOption({ label, grade, isDisabled, onPress }: AnswerOptionProps): ReactNode {
    const { t } = useTranslation("learn");
    const style = grade && ANSWER_STYLES[grade];
    const fittedStyle = useFittedTextStyle(label, "bodyStrong", HORIZONTAL_INSET);

    return (
        <Pressable
            testID="answer-option"
            role="button"
            aria-label={grade ? t(`question.${grade}Option`, { option: label }) : label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-14 flex-row items-center gap-3 rounded-button active:opacity-60 ${CLASS_NAMES[grade ?? "ungraded"]}`}
        >
            <AppText
                variant={grade ? "bodyStrong" : "body"}
                color={style?.color}
                className="flex-1"
                style={fittedStyle}
            >
                {label}
            </AppText>
            {style && <Icon name={style.icon} color={style.color} size={22} />}
        </Pressable>
    );
}
