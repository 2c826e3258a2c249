import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import type { Example } from "@/models/word-detail";

type ExampleTextProps = { example: Example };

/** An example sentence with the headword in bold, over its translation. */
export default function ExampleText({ example: { text, translation, headwordRange } }: ExampleTextProps): ReactNode {
    return (
        <View className="border-l-2 border-border pl-2.5">
            {headwordRange === null ? (
                <AppText variant="example">{text}</AppText>
            ) : (
                <AppText variant="example">
                    {text.slice(0, headwordRange.start)}
                    <AppText variant="detailStrong">{text.slice(headwordRange.start, headwordRange.end)}</AppText>
                    {text.slice(headwordRange.end)}
                </AppText>
            )}
            {translation !== null && (
                <AppText variant="detail" color="muted">
                    {translation}
                </AppText>
            )}
        </View>
    );
}
