import type { Quote } from "@/models/quote";
import { toDateKey } from "@/utils/date";

import { selectDailyQuote } from "./daily-quote";

test.each([100, 101, 102])("shows each of %i quotes once before any repeats", (length) => {
    const quotes = Array.from({ length }, (_, index): Quote => ({
        kind: "user",
        id: String(index),
        text: "Go.",
        author: null,
        updatedAt: "",
    }));
    const dailyQuotes = quotes.map((_, index) => selectDailyQuote(quotes, toDateKey(new Date(2026, 0, 1 + index))));

    expect(new Set(dailyQuotes.map(({ id }) => id)).size).toBe(length);
});
