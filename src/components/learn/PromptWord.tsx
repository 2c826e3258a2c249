import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Pronunciation from "@/components/word/Pronunciation";
import { useFittedTextStyle } from "@/hooks/use-fitted-text-style";
import { getHeadwordVariant } from "@/styles/typography";

/** The gutters, and the padding and border of a flash card. */
const HORIZONTAL_INSET = 66;

type PromptWordProps = { text: string; ipa: string | null };

/** The large centered word of a question or a flash card, over its pronunciation. */
export default function PromptWord({ text, ipa }: PromptWordProps): ReactNode {
    const variant = getHeadwordVariant(text);
    const fittedStyle = useFittedTextStyle(text, variant, HORIZONTAL_INSET);

    return (
        <View className="items-center self-stretch">
            <AppText testID="prompt-word" variant={variant} style={fittedStyle} className="self-stretch text-center">
                {text}
            </AppText>
            <Pronunciation ipa={ipa} />
        </View>
    );
}
