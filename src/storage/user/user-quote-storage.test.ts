import { openTestDatabases } from "../../../test/support/test-databases";
import { deleteUserQuote, listUserQuotes, saveUserQuote } from "./user-quote-storage";

const [OLDER_QUOTE, NEWER_QUOTE] = ["Don't stop; -- ever", "Len ďalej"].map((text, index) => ({
    id: `00000000-0000-4000-8000-00000000000${index}`,
    text,
    author: null,
    updatedAt: "2026-03-18T10:00:00.000Z",
}));

async function saveBothQuotes() {
    const { user } = await openTestDatabases();
    await saveUserQuote(user, OLDER_QUOTE);
    await saveUserQuote(user, NEWER_QUOTE);
    return user;
}

test("an edit replaces a quote and keeps the order", async () => {
    const user = await saveBothQuotes();
    const editedQuote = { ...OLDER_QUOTE, author: "Grandma", updatedAt: "2026-03-19T10:00:00.000Z" };
    await saveUserQuote(user, editedQuote);

    expect(await listUserQuotes(user)).toEqual([NEWER_QUOTE, editedQuote]);
});

test("deletes only the given quote", async () => {
    const user = await saveBothQuotes();
    await deleteUserQuote(user, NEWER_QUOTE.id);

    expect(await listUserQuotes(user)).toEqual([OLDER_QUOTE]);
});

test("rejects a blank text", async () => {
    await expect(saveUserQuote(await saveBothQuotes(), { ...OLDER_QUOTE, text: " " })).rejects.toThrow("textMissing");
});
