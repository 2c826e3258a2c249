import type { z } from "zod";

import type { BundledQuote } from "@/models/bundled-quote";
import type { userQuoteSchema } from "@/models/quote";

export type UserQuote = z.output<typeof userQuoteSchema>;

/** A bundled quote or one of the user's own. */
export type QuoteItem = BundledQuote | (UserQuote & { kind: "user" });

export type QuoteFilter = "all" | QuoteItem["kind"];
