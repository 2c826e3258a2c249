import { z } from "zod";

const MAX_QUOTE_TEXT_LENGTH = 500;
const MAX_QUOTE_AUTHOR_LENGTH = 100;

/** A quote that the user wrote. The issue messages are error codes for a form to translate. */
export const userQuoteSchema = z.object({
    id: z.uuid(),
    text: z.string().trim().min(1, "textMissing").max(MAX_QUOTE_TEXT_LENGTH, "textTooLong"),
    author: z
        .string()
        .trim()
        .max(MAX_QUOTE_AUTHOR_LENGTH, "authorTooLong")
        .nullish()
        .transform((author) => author || null),
    updatedAt: z.iso.datetime(),
});
