import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/ui/AppText";
import PartOfSpeechDot from "@/components/word/PartOfSpeechDot";
import type { WordSummary } from "@/models/word";

type WordRowProps = {
    word: WordSummary;
    onPress: () => void;
    /** Shown after the headword, such as the matched form or a verb's forms. */
    note?: string | null;
    /** Shown at the end of the row, inside its touch target. */
    badge?: ReactNode;
    /** A control of its own at the end of the row. */
    action?: ReactNode;
    /** Fixes the height and keeps the headword on one line, for lists that compute their offsets. */
    height?: number;
};

/** A word with its part-of-speech dots over its first meanings. */
export default function WordRow({ word, onPress, note, badge, action, height }: WordRowProps): ReactNode {
    const { t } = useTranslation("word");
    const meanings = word.meanings.length > 0 ? word.meanings.join(", ") : t("missing.title");
    const isFixedHeight = height !== undefined;

    const heading = (
        <View className="max-w-full flex-row items-center gap-1.5">
            <AppText variant="headword" numberOfLines={isFixedHeight ? 1 : 3} className="shrink">
                {word.headword}
            </AppText>
            {word.partsOfSpeech.map((pos) => (
                <PartOfSpeechDot key={pos} pos={pos} />
            ))}
        </View>
    );

    return (
        <View className="flex-row items-center" style={{ height }}>
            <Pressable
                role="button"
                aria-label={[word.headword, note, meanings].filter(Boolean).join(", ")}
                onPress={() => onPress()}
                className="flex-1 flex-row items-center gap-3 self-stretch px-4 py-2 active:bg-border"
            >
                <View className="flex-1">
                    {note ? (
                        <View className="flex-row flex-wrap items-center gap-x-2">
                            {heading}
                            <AppText variant="caption" color="muted" className="max-w-full">
                                {note}
                            </AppText>
                        </View>
                    ) : (
                        heading
                    )}
                    <AppText variant="detail" color="muted" numberOfLines={isFixedHeight ? 1 : 2}>
                        {meanings}
                    </AppText>
                </View>
                {badge}
            </Pressable>
            {action}
        </View>
    );
}
