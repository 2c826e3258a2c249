import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SectionLabel from "@/components/ui/SectionLabel";
import PartOfSpeechDot from "@/components/word/PartOfSpeechDot";
import Pronunciation from "@/components/word/Pronunciation";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { getPartOfSpeechColor } from "@/styles/part-of-speech-colors";

type PartOfSpeechLabelProps = { pos: PartOfSpeech; ipa?: string | null };

/** The name of a part of speech, with its dot and color. `ipa` is its pronunciation in a heteronym. */
export default function PartOfSpeechLabel({ pos, ipa }: PartOfSpeechLabelProps): ReactNode {
    const { t } = useTranslation("word");

    return (
        <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
            <PartOfSpeechDot pos={pos} />
            <SectionLabel color={getPartOfSpeechColor(pos)}>{t(`partsOfSpeech.${pos}`)}</SectionLabel>
            <Pronunciation ipa={ipa} />
        </View>
    );
}
