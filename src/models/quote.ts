import { z } from "zod";

import type { LocalizedText } from "@/models/localized-text";

export const QUOTE_KINDS = ["proverb", "saying", "original"] as const;
export const QUOTE_LIMITS = { maxTextLength: 500, maxAuthorLength: 100 };

/** A quote that the user wrote. The issue messages are error codes for a form to translate. */
export const userQuoteSchema = z.object({
    id: z.uuid(),
    text: z.string().trim().min(1, "textMissing").max(QUOTE_LIMITS.maxTextLength, "textTooLong"),
    author: z
        .string()
        .trim()
        .max(QUOTE_LIMITS.maxAuthorLength, "authorTooLong")
        .nullish()
        .transform((author) => author || null),
    updatedAt: z.iso.datetime(),
});

export type UserQuote = z.output<typeof userQuoteSchema>;

/** A quote that ships with the app. Only a `saying` has an `author`. */
export type BundledQuote = {
    id: number;
    kind: (typeof QUOTE_KINDS)[number];
    text: string;
    translation: string;
    author: LocalizedText | null;
};

export type Quote = BundledQuote | (UserQuote & { kind: "user" });
export type QuoteFilter = "all" | Quote["kind"];
