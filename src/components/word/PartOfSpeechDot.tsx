import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/context/theme-context";
import type { PartOfSpeech } from "@/models/part-of-speech";
import { getPartOfSpeechColor } from "@/styles/part-of-speech-colors";

type PartOfSpeechDotProps = { pos: PartOfSpeech };

/** A dot in the color of a part of speech. */
export default function PartOfSpeechDot({ pos }: PartOfSpeechDotProps): ReactNode {
    const { colors } = useTheme();
    return <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[getPartOfSpeechColor(pos)] }} />;
}
