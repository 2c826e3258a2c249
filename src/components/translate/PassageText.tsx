import { Fragment, type ReactNode } from "react";
import { Text } from "react-native";

import AppText from "@/components/ui/AppText";
import type { GlossedPassage } from "@/domain/documents/document";
import { isWordVisible } from "@/domain/glossing/gloss-format";
import { listWordSpans } from "@/domain/glossing/word-spans";
import type { LookupResult } from "@/models/lookup";

type PassageTextProps = { passage: GlossedPassage; hideEasyWords: boolean; onWordPress: (word: LookupResult) => void };

/** A passage in which every known word opens its entry. The words that are glossed below it are underlined. */
export default function PassageText({ passage, hideEasyWords, onWordPress }: PassageTextProps): ReactNode {
    const { text, tokens } = passage;
    const spans = listWordSpans(tokens);

    return (
        <AppText>
            {spans.map(({ start, end, word }, index) => (
                <Fragment key={start}>
                    {text.slice(spans[index - 1]?.end ?? 0, start)}
                    <Text
                        role="link"
                        onPress={() => onWordPress(word)}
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
