import type { BundledQuote } from "@/models/quote";
import type { Database } from "@/storage/database";

type QuoteRow = Omit<BundledQuote, "author"> & { author: string };

/** Lists the quotes that ship with the app. */
export async function listBundledQuotes(dictionary: Database): Promise<BundledQuote[]> {
    const rows = await dictionary.getAllAsync<QuoteRow>(
        "SELECT id, kind, text, translation, author FROM quotes ORDER BY id",
        [],
    );
    return rows.map((row) => ({ ...row, author: JSON.parse(row.author) }));
}
