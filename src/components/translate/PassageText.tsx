import { Fragment, type ReactNode } from "react";
import { Text } from "react-native";

import AppText from "@/components/ui/AppText";
import type { GlossedPassage } from "@/domain/documents/document";
import { isWordVisible } from "@/domain/glossing/gloss-format";
import { listWordSpans } from "@/domain/glossing/word-spans";
import type { TextSelection } from "@/models/instant-lookup";

type PassageTextProps = {
    passage: GlossedPassage;
    hideEasyWords: boolean;
    onSelect: (selection: TextSelection) => void;
};

/** The text inside a passage's button, with its glossed words underlined. A tap on a known word starts at that word. */
export default function PassageText({ passage, hideEasyWords, onSelect }: PassageTextProps): ReactNode {
    const { text, tokens } = passage;
    const spans = listWordSpans(tokens);

    return (
        <AppText>
            {spans.map(({ start, end, word }, index) => (
                <Fragment key={start}>
                    {text.slice(spans[index - 1]?.end ?? 0, start)}
                    {/* Without a role, Android would make each word a link and a stop for screen readers. */}
                    <Text
                        role="none"
                        onPress={() => onSelect({ text, offset: start, word })}
                        style={{ textDecorationLine: isWordVisible(word, hideEasyWords) ? "underline" : "none" }}
                    >
                        {text.slice(start, end)}
                    </Text>
                </Fragment>
            ))}
            {text.slice(spans.at(-1)?.end ?? 0)}
        </AppText>
    );
}
