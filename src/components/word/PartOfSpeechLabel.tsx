import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SectionLabel from "@/components/ui/SectionLabel";
import PartOfSpeechDot from "@/components/word/PartOfSpeechDot";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { getPartOfSpeechColor } from "@/styles/part-of-speech-colors";

type PartOfSpeechLabelProps = { pos: PartOfSpeech };

/** The name of a part of speech, with its dot and color. */
export default function PartOfSpeechLabel({ pos }: PartOfSpeechLabelProps): ReactNode {
    const { t } = useTranslation("word");

    return (
        <View className="flex-row items-center gap-2">
            <PartOfSpeechDot pos={pos} />
            <SectionLabel color={getPartOfSpeechColor(pos)}>{t(`partsOfSpeech.${pos}`)}</SectionLabel>
        </View>
    );
}
