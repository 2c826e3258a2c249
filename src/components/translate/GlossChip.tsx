import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { formatGloss } from "@/domain/glossing/gloss-format";
import type { LookupResult } from "@/models/lookup";

type GlossChipProps = { word: LookupResult; onPress: () => void };

/** A link that shows a headword with its first meanings, inside a 48 dp touch target. */
export default function GlossChip({ word, onPress }: GlossChipProps): ReactNode {
    const { label, meaning } = formatGloss(word);

    return (
        <Pressable
            role="link"
            aria-label={`${label}: ${meaning}`}
            onPress={() => onPress()}
            className="min-w-12 max-w-full py-1 active:opacity-50"
        >
            <View className="min-h-10 justify-center rounded-card bg-background px-3 py-1.5">
                <AppText variant="detail" color="muted">
                    <AppText variant="detailStrong" color="accent">
                        {label}
                    </AppText>
                    {` ${meaning}`}
                </AppText>
            </View>
        </Pressable>
    );
}
