import type en from "@/i18n/en/quotes";
import type { TranslationOf } from "@/i18n/translation-of";

export default {
    title: "Citáty",
    quoteOfDay: "Citát dňa",
    openQuotes: "Otvoriť citáty",
    filters: { all: "Všetky", user: "Moje", proverb: "Príslovia", saying: "Autori", original: "Slovko" },
    sources: { user: "Váš citát", proverb: "Príslovie", saying: "Výrok", original: "Slovko" },
    empty: {
        title: "Zatiaľ nemáte vlastné citáty",
        message: "Uložte si vetu, ktorá vás povzbudí. Občas sa objaví aj ako citát dňa.",
    },
    add: "Pridať citát",
    edit: "Upraviť citát",
    share: "Zdieľať citát",
    delete: "Odstrániť citát",
    addTitle: "Nový citát",
    fields: { text: "Citát", author: "Autor (nepovinné)" },
    errors: {
        textMissing: "Napíšte citát.",
        textTooLong: "Použite najviac {{maxTextLength}} znakov.",
        authorTooLong: "Použite najviac {{maxAuthorLength}} znakov.",
    },
    deleteConfirmation: {
        title: "Odstrániť tento citát?",
        message: "Tento krok sa nedá vrátiť.",
        confirmLabel: "Odstrániť",
    },
} satisfies TranslationOf<typeof en>;
