/** Tokens that reach 4.5:1 on `background` and `card` in every palette. */
export const TEXT_TOKENS = [
    "foreground",
    "muted",
    "accent",
    "noun",
    "verb",
    "adjective",
    "adverb",
    "success",
    "error",
] as const;

/** Each token is also a Tailwind color: `bg-card`, `border-accent`, `bg-error-soft`. */
export const COLOR_TOKENS = [
    ...TEXT_TOKENS,
    "on-accent",
    "star",
    "background",
    "card",
    "border",
    "accent-soft",
    "success-soft",
    "error-soft",
] as const;

export type TextToken = (typeof TEXT_TOKENS)[number];
export type ColorToken = (typeof COLOR_TOKENS)[number];
export type Palette = Record<ColorToken, string>;
