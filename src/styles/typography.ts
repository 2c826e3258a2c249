import { DEFAULT_FONT_SIZE } from "@/models/settings";

export type FontFamily = "Inter" | "InterItalic" | "InterSemiBold" | "LiterataBold" | "NotoSansMono";

/** `growth` is the share of the font size setting that a variant follows: large and auxiliary text grow less. */
type VariantDefinition = { fontFamily: FontFamily; size: number; lineHeight: number; growth: number };

const VARIANTS = {
    body: { fontFamily: "Inter", size: 16, lineHeight: 23, growth: 1 },
    bodyStrong: { fontFamily: "InterSemiBold", size: 16, lineHeight: 23, growth: 1 },
    input: { fontFamily: "Inter", size: 16, lineHeight: 23, growth: 0.45 },
    detail: { fontFamily: "Inter", size: 14, lineHeight: 20, growth: 0.85 },
    detailStrong: { fontFamily: "InterSemiBold", size: 14, lineHeight: 20, growth: 0.85 },
    example: { fontFamily: "InterItalic", size: 14, lineHeight: 20, growth: 0.85 },
    caption: { fontFamily: "Inter", size: 12, lineHeight: 17, growth: 0.5 },
    label: { fontFamily: "InterSemiBold", size: 12, lineHeight: 17, growth: 0.4 },
    chip: { fontFamily: "InterSemiBold", size: 13, lineHeight: 18, growth: 0.5 },
    button: { fontFamily: "InterSemiBold", size: 16, lineHeight: 22, growth: 0.4 },
    title: { fontFamily: "InterSemiBold", size: 18, lineHeight: 25, growth: 0.6 },
    number: { fontFamily: "InterSemiBold", size: 28, lineHeight: 35, growth: 0.3 },
    headword: { fontFamily: "LiterataBold", size: 18, lineHeight: 26, growth: 0.85 },
    headwordMedium: { fontFamily: "LiterataBold", size: 24, lineHeight: 33, growth: 0.4 },
    headwordLarge: { fontFamily: "LiterataBold", size: 32, lineHeight: 43, growth: 0.25 },
    mono: { fontFamily: "NotoSansMono", size: 13, lineHeight: 19, growth: 0.5 },
} satisfies Record<string, VariantDefinition>;

export type TextVariant = keyof typeof VARIANTS;
export type Typography = Record<TextVariant, { fontFamily: FontFamily; fontSize: number; lineHeight: number }>;

/** A longer text does not fit on one line of a small phone in the large size. */
const MAX_LARGE_HEADWORD_LENGTH = 13;

/** Returns the variant in which `headword` heads a screen or a card. */
export function getHeadwordVariant(headword: string): TextVariant {
    return headword.length > MAX_LARGE_HEADWORD_LENGTH ? "headwordMedium" : "headwordLarge";
}

/** Scales every text variant so that `body` has `bodyFontSize`. */
export function createTypography(bodyFontSize: number): Typography {
    const entries = Object.entries(VARIANTS).map(([variant, { fontFamily, size, lineHeight, growth }]) => {
        const scale = 1 + (bodyFontSize / DEFAULT_FONT_SIZE - 1) * growth;
        return [
            variant,
            { fontFamily, fontSize: Math.round(size * scale), lineHeight: Math.round(lineHeight * scale) },
        ];
    });
    return Object.fromEntries(entries);
}
