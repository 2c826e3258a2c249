import type { ReactNode } from "react";
import { Pressable } from "react-native";

import AppText from "@/components/ui/AppText";
import { formatGloss } from "@/domain/glossing/gloss-format";
import type { LookupResult } from "@/models/lookup";

type GlossLineProps = { word: LookupResult; onPress: () => void };

/** A headword with its first meanings, as a link across the width of its card. */
export default function GlossLine({ word, onPress }: GlossLineProps): ReactNode {
    const { label, meaning } = formatGloss(word);

    return (
        <Pressable
            role="link"
            aria-label={`${label}: ${meaning}`}
            onPress={() => onPress()}
            className="pt-2 active:opacity-50"
        >
            <AppText variant="detail" color="muted">
                <AppText variant="detailStrong" color="accent">
                    {label}
                </AppText>
                {` ${meaning}`}
            </AppText>
        </Pressable>
    );
}
