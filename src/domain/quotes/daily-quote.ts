import { getWordOfDayIndex } from "@/domain/word-of-day/word-of-day-index";
import type { QuoteItem } from "@/models/quote-item";

/** Selects the quote for `dateKey` (YYYY-MM-DD) from non-empty `quotes`. None repeats before all have been shown. */
export function selectDailyQuote(quotes: QuoteItem[], dateKey: string): QuoteItem {
    return quotes[getWordOfDayIndex(dateKey, quotes.length)];
}
