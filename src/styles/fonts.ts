import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_400Regular_Italic } from "@expo-google-fonts/inter/400Regular_Italic";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Literata_700Bold } from "@expo-google-fonts/literata/700Bold";
import { NotoSansMono_400Regular } from "@expo-google-fonts/noto-sans-mono/400Regular";
import type { FontSource } from "expo-font";

import type { FontFamily } from "@/styles/typography";

/** One family per weight and style: Android ignores `fontWeight` for fonts loaded at run time. */
export const FONT_SOURCES: Record<FontFamily, FontSource> = {
    Inter: Inter_400Regular,
    InterItalic: Inter_400Regular_Italic,
    InterSemiBold: Inter_600SemiBold,
    LiterataBold: Literata_700Bold,
    NotoSansMono: NotoSansMono_400Regular,
};
