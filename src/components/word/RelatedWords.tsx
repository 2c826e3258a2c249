import type { ReactNode } from "react";
import { View } from "react-native";

import Chip from "@/components/controls/Chip";
import AppText from "@/components/ui/AppText";

type RelatedWordsProps = { label: string; headwords: string[]; onOpen: (headword: string) => void };

/** A labelled row of synonyms or antonyms; nothing when there are none. */
export default function RelatedWords({ label, headwords, onOpen }: RelatedWordsProps): ReactNode {
    if (headwords.length === 0) {
        return null;
    }
    return (
        <View className="-my-1.5 flex-row flex-wrap items-center gap-x-2">
            <AppText variant="detail" color="muted">
                {label}
            </AppText>
            {headwords.map((headword) => (
                <Chip key={headword} role="link" label={headword} onPress={() => onOpen(headword)} />
            ))}
        </View>
    );
}
