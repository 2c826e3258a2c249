import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import AppText from "@/components/ui/AppText";
import type { Translation } from "@/models/word-detail";

/** Extends one line of text to a 48 dp target. */
const HIT_SLOP = { top: 13, bottom: 12, left: 3, right: 3 };

type TranslationLinkProps = { translation: Translation; isLast: boolean; onPress?: () => void };

/** One translation with its grammar marks and hint. With `onPress`, it links to its own entry if it has one. */
export default function TranslationLink({ translation, isLast, onPress }: TranslationLinkProps): ReactNode {
    const { t } = useTranslation("word");
    const { text, hint, grammarMarks, hasEntry } = translation;
    const marks = grammarMarks.map((mark) => t(`shortGrammarMarks.${mark}`)).join(" ");

    const content = (
        <AppText variant="bodyStrong" className="max-w-full">
            {text}
            {hint !== null && <AppText variant="detail" color="muted">{` (${hint})`}</AppText>}
            {marks !== "" && <AppText variant="caption" color="muted">{`\u00a0${marks}`}</AppText>}
            {!isLast && ","}
        </AppText>
    );
    if (!hasEntry || !onPress) {
        return content;
    }
    return (
        <Pressable
            role="link"
            aria-label={text}
            hitSlop={HIT_SLOP}
            onPress={() => onPress()}
            className="max-w-full active:opacity-50"
        >
            {content}
        </Pressable>
    );
}
