import { type UserQuote, userQuoteSchema } from "@/models/quote";
import type { Database } from "@/storage/database";
import { runInTransaction } from "@/storage/transaction";

/** Lists the user's quotes, the last added first. An edit does not change the order. */
export function listUserQuotes(user: Database): Promise<UserQuote[]> {
    return user.getAllAsync(
        "SELECT id, text, author, updated_at AS updatedAt FROM user_quotes ORDER BY rowid DESC",
        [],
    );
}

/** Validates `quote` and adds it, or replaces the one with its id. */
export async function saveUserQuote(user: Database, quote: UserQuote): Promise<void> {
    const { id, text, author, updatedAt } = userQuoteSchema.parse(quote);
    await runInTransaction(user, () =>
        user.runAsync(
            `INSERT INTO user_quotes (id, text, author, updated_at) VALUES (?, ?, ?, ?)
             ON CONFLICT (id) DO UPDATE
             SET text = excluded.text, author = excluded.author, updated_at = excluded.updated_at`,
            [id, text, author, updatedAt],
        ),
    );
}

/** Deletes one of the user's quotes; an unknown `quoteId` changes nothing. */
export async function deleteUserQuote(user: Database, quoteId: string): Promise<void> {
    await runInTransaction(user, () => user.runAsync("DELETE FROM user_quotes WHERE id = ?", [quoteId]));
}
