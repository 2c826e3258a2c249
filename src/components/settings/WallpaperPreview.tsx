import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, type TextStyle } from "react-native";

import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import { useSetting } from "@/hooks/use-settings";
import type { WallpaperWord } from "@/storage/words/wallpaper-word-storage";
import { getContrastingColor } from "@/styles/contrast";

/** Equals the ratio in modules/live-wallpaper. */
const MEANING_SIZE_RATIO = 0.55;
const LINE_HEIGHT_RATIO = 1.35;

type WallpaperPreviewProps = { words: WallpaperWord[] };

/** The middle of the wallpaper at its real size. A tap shows the next of `words`. */
export default function WallpaperPreview({ words }: WallpaperPreviewProps): ReactNode {
    const { t } = useTranslation("settings");
    const { fontSize, bg } = useSetting("wallpaper");
    const [tapCount, setTapCount] = useState(0);
    const { headword, meaning } = words[tapCount % words.length];

    function createTextStyle(size: number): TextStyle {
        return {
            color: getContrastingColor(bg),
            fontSize: size,
            lineHeight: size * LINE_HEIGHT_RATIO,
            textAlign: "center",
        };
    }

    return (
        <Section footnote={t("wallpaper.previewHint")}>
            <Pressable
                role="button"
                aria-label={`${t("display.preview")}: ${headword}, ${meaning}`}
                onPress={() => setTapCount(tapCount + 1)}
                className="h-48 justify-center overflow-hidden rounded-dialog border border-border px-3 active:opacity-80"
                style={{ backgroundColor: bg }}
            >
                <AppText
                    variant="headwordLarge"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={createTextStyle(fontSize)}
                >
                    {headword}
                </AppText>
                <AppText numberOfLines={2} style={createTextStyle(fontSize * MEANING_SIZE_RATIO)}>
                    {meaning}
                </AppText>
            </Pressable>
        </Section>
    );
}
