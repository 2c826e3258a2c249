import { type TextStyle, useWindowDimensions } from "react-native";

import { useTheme } from "@/context/theme-context";
import type { TextVariant } from "@/styles/typography";

/** An upper estimate of the mean character width in a long bold word, as a share of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
/** A word that does not fit at this size is broken instead. */
const MIN_FONT_SIZE = 16;

/**
 * Returns a style that shrinks `variant` until the longest word of `text` fits on one line; undefined if it fits.
 * `horizontalInset` is the part of the window's width that the text cannot use.
 */
export function useFittedTextStyle(text: string, variant: TextVariant, horizontalInset: number): TextStyle | undefined {
    const { fontSize } = useTheme().typography[variant];
    const { width, fontScale } = useWindowDimensions();
    const maxWordLength = Math.max(...text.split(" ").map((word) => word.length));
    const maxFontSize = (width - horizontalInset) / (maxWordLength * CHARACTER_WIDTH_RATIO * fontScale);
    const fittedFontSize = Math.max(MIN_FONT_SIZE, Math.floor(maxFontSize));
    return fittedFontSize < fontSize ? { fontSize: fittedFontSize } : undefined;
}
