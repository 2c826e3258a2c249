import type en from "@/i18n/en/common";
import type { TranslationOf } from "@/i18n/translation-of";

export default {
    appName: "Slovko",
    tabs: { Dictionary: "Slovník", Learn: "Učenie", Translate: "Preklad", Stats: "Štatistiky", More: "Viac" },
    languages: { en: "Angličtina", sk: "Slovenčina" },
    actions: {
        back: "Späť",
        cancel: "Zrušiť",
        clearText: "Vymazať text",
        close: "Zavrieť",
        delete: "Odstrániť",
        done: "Hotovo",
        edit: "Upraviť",
        next: "Ďalej",
        ok: "OK",
        openSettings: "Otvoriť nastavenia",
        retry: "Skúsiť znova",
        save: "Uložiť",
        share: "Zdieľať",
    },
    days: { today: "Dnes", yesterday: "Včera" },
    ad: "Reklama",
    linkFailed: "Tento odkaz nevie otvoriť žiadna aplikácia.",
    all: "Všetky",
    loading: "Načítava sa",
    offline: "Offline – skúste to neskôr",
    saveFailed: "Nepodarilo sa uložiť. Skontrolujte voľné miesto a skúste to znova.",
    shareFailed: "Zdieľanie sa nepodarilo. Skúste to znova.",
    loadFailed: { title: "Nepodarilo sa načítať", message: "Vaše uložené slová sú v bezpečí." },
    crash: {
        title: "Niečo sa pokazilo",
        message: "Vaše uložené slová sú v bezpečí. Skontrolujte voľné miesto a skúste to znova.",
    },
    corruptSettings: {
        title: "Nastavenia sa nedajú načítať",
        message: "Vaše slová aj pokrok sú v bezpečí. Skúste to znova alebo pokračujte s predvolenými nastaveniami.",
        reset: "Použiť predvolené nastavenia",
    },
    discardChanges: {
        title: "Zahodiť zmeny?",
        message: "To, čo ste napísali, nie je uložené.",
        confirmLabel: "Zahodiť",
        cancelLabel: "Pokračovať v úpravách",
    },
    leaveRun: {
        title: "Chcete odísť?",
        message: "Toto kolo zostane nedokončené.",
        confirmLabel: "Odísť",
        cancelLabel: "Pokračovať",
    },
} satisfies TranslationOf<typeof en>;
