import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import GlossChip from "@/components/translate/GlossChip";
import LineTranslation from "@/components/translate/LineTranslation";
import PassageText from "@/components/translate/PassageText";
import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import { useServices } from "@/context/runtime-context";
import type { GlossedPassage } from "@/domain/documents/document";
import { isWordVisible, serializeGlossKey } from "@/domain/glossing/gloss-format";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import { useSetting } from "@/hooks/use-settings";
import type { Language } from "@/models/language";

type PassageCardProps = { passage: GlossedPassage; lang: Language };

/** One line or cue with its timing, its glosses and the online Translate action. */
export default function PassageCard({ passage, lang }: PassageCardProps): ReactNode {
    const { t } = useTranslation("fileTranslator");
    const { online } = useServices();
    const hideEasyWords = useSetting("hideEasyWords");
    const openWord = useOpenWord();
    const { block, text, tokens, glosses } = passage;
    const visibleGlosses = glosses.filter((word) => isWordVisible(word, hideEasyWords));

    return (
        <Card className="mx-4 mb-2.5">
            {block.cue && (
                <AppText variant="mono" color="muted" numberOfLines={2} className="mb-1">
                    {block.cue.timing}
                </AppText>
            )}
            {text === "" ? (
                <AppText variant="example" color="muted">
                    {t("emptyCue")}
                </AppText>
            ) : (
                <PassageText passage={passage} hideEasyWords={hideEasyWords} onWordPress={openWord} />
            )}
            {visibleGlosses.length > 0 && (
                <View className="-mb-1 mt-1.5 flex-row flex-wrap gap-x-2">
                    {visibleGlosses.map((word) => (
                        <GlossChip key={serializeGlossKey(word)} word={word} onPress={() => openWord(word)} />
                    ))}
                </View>
            )}
            {online !== null && tokens.length > 0 && <LineTranslation text={text} lang={lang} />}
        </Card>
    );
}
