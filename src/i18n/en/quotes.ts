export default {
    title: "Quotes",
    quoteOfDay: "Quote of the day",
    openQuotes: "Open quotes",
    filters: { all: "All", user: "Mine", proverb: "Proverbs", saying: "Authors", original: "Slovko" },
    sources: { user: "Your quote", proverb: "Proverb", saying: "Saying", original: "Slovko" },
    empty: {
        title: "No quotes of your own yet",
        message: "Save a line that keeps you going. It will also take its turn as the quote of the day.",
    },
    add: "Add a quote",
    edit: "Edit quote",
    share: "Share quote",
    delete: "Delete quote",
    addTitle: "New quote",
    fields: { text: "Quote", author: "Author (optional)" },
    errors: {
        textMissing: "Write the quote.",
        textTooLong: "Use at most {{maxTextLength}} characters.",
        authorTooLong: "Use at most {{maxAuthorLength}} characters.",
    },
    deleteConfirmation: { title: "Delete this quote?", message: "This can’t be undone.", confirmLabel: "Delete" },
};
