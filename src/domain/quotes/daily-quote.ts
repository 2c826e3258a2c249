import { getDailyIndex } from "@/utils/daily-index";
import type { Quote } from "@/models/quote";

/** Selects the quote for `dateKey` (YYYY-MM-DD) from non-empty `quotes`. None repeats before all have been shown. */
export function selectDailyQuote(quotes: Quote[], dateKey: string): Quote {
    return quotes[getDailyIndex(dateKey, quotes.length)];
}
