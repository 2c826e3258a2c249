import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/ui/AppText";
import { useFittedTextStyle } from "@/hooks/use-fitted-text-style";
import type { GrammarMark, Translation } from "@/models/word-detail";

/** The gutters, the card's padding and the sense number at the largest font size. */
const HORIZONTAL_INSET = 94;
const NO_BREAK_SPACE = "\u00a0";
const SPACE_BEFORE_REFLEXIVE = / (?=s[ai]$)/;

type TranslationsTextProps = { translations: Translation[] };

/** The translations of one sense, each with its hint and grammar marks. */
export default function TranslationsText({ translations }: TranslationsTextProps): ReactNode {
    const { t } = useTranslation("word");

    function formatMarks(marks: GrammarMark[]): string {
        // "pl" qualifies the gender before it; any other marks are alternatives.
        return marks.map((mark) => t(`shortGrammarMarks.${mark}`)).join(marks.includes("pl") ? NO_BREAK_SPACE : "/");
    }

    const items = translations.map(({ text, hint, grammarMarks }, index) => ({
        text: text.replace(SPACE_BEFORE_REFLEXIVE, NO_BREAK_SPACE),
        hint,
        marks: formatMarks(grammarMarks),
        separator: index < translations.length - 1 ? ", " : "",
    }));
    const plainText = items.map(({ text, marks, separator }) => text + marks + separator).join("");
    const style = useFittedTextStyle(plainText, "bodyStrong", HORIZONTAL_INSET);

    return (
        <AppText variant="bodyStrong" className="max-w-full" style={style}>
            {items.map(({ text, hint, marks, separator }, index) => (
                <Fragment key={index}>
                    {text}
                    {hint !== null && <AppText variant="detail" color="muted">{` (${hint})`}</AppText>}
                    {marks !== "" && (
                        <AppText variant="caption" color="muted">
                            {NO_BREAK_SPACE + marks}
                        </AppText>
                    )}
                    {separator}
                </Fragment>
            ))}
        </AppText>
    );
}
