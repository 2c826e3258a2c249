import type { z } from "zod";

import { userQuoteSchema } from "@/models/quote";

export const quoteFormSchema = userQuoteSchema.pick({ text: true, author: true });

export type QuoteFormValues = z.input<typeof quoteFormSchema>;
export type QuoteDraft = z.output<typeof quoteFormSchema>;
export type QuoteErrorCode = "textMissing" | "textTooLong" | "authorTooLong";
