import type { LocalizedText } from "@/models/localized-text";

export const QUOTE_KINDS = ["proverb", "saying", "original"] as const;

/** A quote that ships with the app. Only a `saying` has an `author`. */
export type BundledQuote = {
    id: number;
    kind: (typeof QUOTE_KINDS)[number];
    text: string;
    translation: string;
    author: LocalizedText | null;
};
