import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import GlossChip from "@/components/translate/GlossChip";
import LineTranslation from "@/components/translate/LineTranslation";
import PassageText from "@/components/translate/PassageText";
import AppText from "@/components/ui/AppText";
import { useServices } from "@/context/runtime-context";
import type { GlossedPassage } from "@/domain/documents/document";
import { isWordVisible, serializeGlossKey } from "@/domain/glossing/gloss-format";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import { useLineTranslation } from "@/hooks/translate/use-line-translation";
import { useSetting } from "@/hooks/use-settings";
import type { TextSelection } from "@/models/instant-lookup";
import type { Language } from "@/models/language";

/** A timing ignores the font size setting, which would wrap it on a narrow screen. */
const TIMING_STYLE = { fontSize: 12, lineHeight: 18 };

type PassageCardProps = { passage: GlossedPassage; lang: Language; onSelect: (selection: TextSelection) => void };

/** One line or cue as a button, with its timing, its glosses and the online Translate action. */
export default function PassageCard({ passage, lang, onSelect }: PassageCardProps): ReactNode {
    const { t } = useTranslation("fileTranslator");
    const { online } = useServices();
    const hideEasyWords = useSetting("hideEasyWords");
    const openWord = useOpenWord();
    const { block, text, tokens, glosses } = passage;
    const { data: translation, isFetching, isError, refetch } = useLineTranslation(text, lang);
    const visibleGlosses = glosses.filter((word) => isWordVisible(word, hideEasyWords));
    const isTranslatable = online !== null && tokens.length > 0;

    return (
        <View className="mx-4 mb-3 overflow-hidden rounded-card bg-card pb-2">
            <View className="flex-row items-start">
                <Pressable
                    role="button"
                    aria-label={text || t("emptyCue")}
                    accessibilityHint={[t("lineHint"), block.cue?.timing].filter(Boolean).join("\n")}
                    disabled={tokens.length === 0}
                    onPress={() => onSelect({ text })}
                    className={`min-h-12 flex-1 pb-1.5 pl-3.5 pt-3.5 active:bg-border ${isTranslatable ? "" : "pr-3.5"}`}
                >
                    {block.cue && (
                        <AppText variant="mono" color="muted" numberOfLines={2} className="mb-1" style={TIMING_STYLE}>
                            {block.cue.timing}
                        </AppText>
                    )}
                    {text === "" ? (
                        <AppText variant="example" color="muted">
                            {t("emptyCue")}
                        </AppText>
                    ) : (
                        <PassageText passage={passage} hideEasyWords={hideEasyWords} onSelect={onSelect} />
                    )}
                </Pressable>
                {isTranslatable && (
                    <IconButton
                        icon="language-outline"
                        color="accent"
                        label={t("online.translate")}
                        isDisabled={isFetching || translation !== undefined}
                        onPress={refetch}
                    />
                )}
            </View>
            <View collapsable={false} aria-live="polite" className="px-3.5">
                <LineTranslation translation={translation} isFetching={isFetching} isError={isError} />
            </View>
            {visibleGlosses.length > 0 && (
                <View className="flex-row flex-wrap gap-x-2 px-3.5 pb-0.5">
                    {visibleGlosses.map((word) => (
                        <GlossChip key={serializeGlossKey(word)} word={word} onPress={() => openWord(word)} />
                    ))}
                </View>
            )}
        </View>
    );
}
