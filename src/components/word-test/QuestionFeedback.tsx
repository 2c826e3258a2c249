import type { ReactNode } from "react";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import FalseFriendCard from "@/components/word/FalseFriendCard";
import type { AnsweredQuestion } from "@/models/question";

type QuestionFeedbackProps = { answer: AnsweredQuestion };

/** Translates the words of an answered question, a wrongly chosen one included, and warns of a false friend. */
export default function QuestionFeedback({ answer }: QuestionFeedbackProps): ReactNode {
    const { prompt, options, correctIndex, selectedIndex, falseFriend } = answer;
    const words = new Set([prompt, options[correctIndex], options[selectedIndex]]);
    const glossedWords = [...words].filter(({ gloss }) => gloss !== null);

    return (
        <>
            {glossedWords.length > 0 && (
                <Card className="gap-1">
                    {glossedWords.map(({ text, gloss }) => (
                        <AppText key={text} variant="detail">
                            <AppText variant="detailStrong">{text}</AppText> – {gloss}
                        </AppText>
                    ))}
                </Card>
            )}
            {falseFriend && <FalseFriendCard falseFriend={falseFriend} />}
        </>
    );
}
