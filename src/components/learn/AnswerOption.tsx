import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";

// The padding makes up for the border width, so that an option keeps its size when it is marked.
const STATES = {
    idle: { className: "border border-border bg-background px-[15px] py-[11px]", color: "foreground", icon: null },
    right: {
        className: "border-2 border-success bg-success-soft px-3.5 py-2.5",
        color: "success",
        icon: "checkmark-circle",
    },
    wrong: { className: "border-2 border-error bg-error-soft px-3.5 py-2.5", color: "error", icon: "close-circle" },
} as const;

export type AnswerState = keyof typeof STATES;

type AnswerOptionProps = { label: string; state: AnswerState; isDisabled: boolean; onPress: () => void };

/** One option of a multiple-choice question. Right and wrong are told by icon and label as well as by color. */
export default function AnswerOption({ label, state, isDisabled, onPress }: AnswerOptionProps): ReactNode {
    const { t } = useTranslation("learn");
    const { className, color, icon } = STATES[state];

    return (
        <Pressable
            testID="answer-option"
            role="button"
            aria-label={state === "idle" ? label : t(`question.${state}Option`, { option: label })}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`min-h-14 flex-row items-center gap-3 rounded-button active:opacity-60 ${className}`}
        >
            <AppText variant={state === "idle" ? "body" : "bodyStrong"} color={color} className="flex-1">
                {label}
            </AppText>
            {icon && <Icon name={icon} color={color} size={22} />}
        </Pressable>
    );
}
