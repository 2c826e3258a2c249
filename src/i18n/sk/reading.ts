import type en from "@/i18n/en/reading";
import type { TranslationOf } from "@/i18n/translation-of";

export default {
    favorite: "Uložiť",
    saved: "Uložené",
    openInApp: "Otvoriť",
    openFailed: "Slovko sa nepodarilo otvoriť. Skúste to znova.",
    alternatives: "Alebo",
    moreSenses_one: "{{count}} ďalší význam",
    moreSenses_few: "{{count}} ďalšie významy",
    moreSenses_other: "{{count}} ďalších významov",
    searchAnother: "Hľadať iné slovo",
    searchHint: "Napíšte alebo prilepte slovo, frázu či vetu.",
    lookUp: "Vyhľadať",
    noMatchHint: "Skontrolujte pravopis alebo vyhľadajte iné slovo.",
    detectOnline: "Zistiť jazyk online",
    tooLong: {
        title: "Text je príliš dlhý",
        message:
            "Do tohto okna sa zmestí najviac {{limit, number}} znakov. Označte kratší úsek alebo text prilepte v\u00a0Slovku na karte Preklad.",
    },
} satisfies TranslationOf<typeof en>;
