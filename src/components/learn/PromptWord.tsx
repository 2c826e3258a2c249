import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import { useFittedTextStyle } from "@/hooks/use-fitted-text-style";

/** A longer word does not fit on one line of a small phone in the large size. */
const MAX_LARGE_TEXT_LENGTH = 13;
/** The gutters, and the padding and border of a flash card. */
const HORIZONTAL_INSET = 66;

type PromptWordProps = { text: string; ipa: string | null };

/** The large centered word of a question or a flash card, over its pronunciation. */
export default function PromptWord({ text, ipa }: PromptWordProps): ReactNode {
    const variant = text.length > MAX_LARGE_TEXT_LENGTH ? "headwordMedium" : "headwordLarge";
    const fittedStyle = useFittedTextStyle(text, variant, HORIZONTAL_INSET);

    return (
        <View className="self-stretch">
            <AppText testID="prompt-word" variant={variant} style={fittedStyle} className="text-center">
                {text}
            </AppText>
            {ipa !== null && (
                <AppText aria-hidden variant="mono" color="muted" className="text-center">
                    /{ipa}/
                </AppText>
            )}
        </View>
    );
}
