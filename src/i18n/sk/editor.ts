import type en from "@/i18n/en/editor";
import type { TranslationOf } from "@/i18n/translation-of";

export default {
    addTitle: "Nové slovo",
    editTitle: "Úprava slova",
    meaningsHint: { en: "Po anglicky, každý na nový riadok", sk: "Po slovensky, každý na nový riadok" },
    listHint: "Nepovinné, po jednom na riadok",
    fields: {
        headword: "Slovo",
        lang: "Jazyk",
        pos: "Slovný druh",
        meanings: "Významy",
        synonyms: "Synonymá",
        antonyms: "Antonymá",
        examples: "Príklady",
    },
    errors: {
        headwordMissing: "Zadajte slovo.",
        headwordTooLong: "Slovo môže mať najviac {{maxHeadwordLength}} znakov.",
        meaningMissing: "Pridajte aspoň jeden význam.",
        listItemTooLong: "Každý riadok môže mať najviac {{maxItemLength}} znakov.",
    },
    merge: {
        title: "Zlúčiť heslá?",
        message: "Slovník už obsahuje heslo „{{headword}}“ s týmto slovným druhom. Vaše riadky sa k nemu pridajú.",
        confirmLabel: "Zlúčiť",
    },
    removeButton: { user: "Odstrániť toto heslo", override: "Obnoviť pôvodné heslo" },
    remove: {
        user: { title: "Odstrániť „{{headword}}“?", message: "Tento krok sa nedá vrátiť.", confirmLabel: "Odstrániť" },
        override: {
            title: "Obnoviť „{{headword}}“?",
            message: "Vaše úpravy sa zahodia a vráti sa pôvodné heslo zo slovníka.",
            confirmLabel: "Obnoviť",
        },
    },
} satisfies TranslationOf<typeof en>;
