import type en from "@/i18n/en/file-translator";
import type { TranslationOf } from "@/i18n/translation-of";

export default {
    sources: {
        title: "Preložiť text",
        footnote: "Slovník máte v telefóne, internet nepotrebujete.",
        file: { label: "Otvoriť súbor", description: "Titulky (.srt) alebo text (.txt) do 2 MB" },
        paste: { label: "Prilepiť text", description: "Článok, správa alebo text piesne" },
        camera: { label: "Odfotiť text", description: "Strana z knihy, nápis alebo jedálny lístok" },
    },
    otherApps: {
        title: "Čítanie v iných aplikáciách",
        preview: { copy: "Kopírovať", textBefore: "What a", word: "breathtaking", textAfter: "view!" },
        selection: {
            label: "Označte slovo",
            description: "Podržte ho v ľubovoľnej aplikácii a vyberte Slovko. Môže byť pod tromi bodkami.",
        },
        share: {
            label: "Zdieľajte vetu",
            description: "Ťuknite na Zdieľať, vyberte Slovko a potom slovo, ktoré nepoznáte.",
        },
        bubble: { label: "Plávajúca bublina", description: "Skopírujte slovo a ťuknite na bublinu." },
        notification: { label: "Slovo dňa", description: "Každý deň nové slovo v\u00a0upozorneniach." },
        wallpaper: { label: "Živá tapeta", description: "Učte sa pri každom odomknutí telefónu." },
    },
    file: {
        title: "Preklad súboru",
        prompt: "Titulky alebo text",
        promptMessage: "Vyberte súbor .srt alebo .txt do 2 MB. Pri každom riadku uvidíte významy jeho slov.",
        choose: "Vybrať súbor",
        chooseAnother: "Vybrať iný súbor",
    },
    failures: {
        tooLarge: {
            title: "Súbor je príliš veľký",
            message: "Súbor „{{name}}“ má viac ako 2 MB. Rozdeľte ho alebo vyberte menší.",
        },
        empty: { title: "Súbor je prázdny", message: "V súbore „{{name}}“ nie je žiadny text." },
        binary: {
            title: "Nečitateľný súbor",
            message:
                "Súbor „{{name}}“ nie je obyčajný text. Uložte ho ako .txt alebo .srt v UTF-8, prípadne text skopírujte a prilepte.",
        },
        corrupt: {
            title: "Nečitateľný súbor",
            message: "Súbor „{{name}}“ je poškodený. Znova ho stiahnite alebo uložte.",
        },
        readFailed: {
            title: "Nečitateľný súbor",
            message: "Súbor sa nepodarilo otvoriť. Skontrolujte, či je uložený v telefóne, a skúste to znova.",
        },
        unknownEncoding: {
            title: "Nečitateľný súbor",
            message:
                "Súbor „{{name}}“ nie je uložený v UTF\u20118, takže diakritiku možno prečítať viacerými spôsobmi.",
        },
    },
    encodings: {
        prompt: "Vyberte čitateľnú ukážku",
        "windows-1250": "Stredoeurópske (Windows-1250)",
        "windows-1252": "Západné (Windows-1252)",
    },
    paste: {
        field: "Text",
        placeholder: "Po anglicky alebo po slovensky",
        readClipboard: "Prilepiť zo schránky",
        emptyClipboard: "Najprv skopírujte nejaký text.",
        submit: "Zobraziť významy",
        documentTitle: "Prilepený text",
        errors: {
            empty: "Najprv prilepte alebo napíšte text.",
            tooLarge: "Text má viac ako 2 MB. Prilepte kratšiu časť.",
        },
    },
    views: { lines: "Riadky {{count, number}}", vocabulary: "Slovíčka {{count, number}}" },
    directions: { en: "Z angličtiny", sk: "Zo slovenčiny" },
    hideEasyWords: "Len ťažšie slová",
    lineHint: "Vyhľadá slová z tohto riadka",
    emptyCue: "Bez textu",
    progress: {
        label: "Spracované riadky",
        running: "Hľadajú sa slová… {{percent}}\u00a0%",
        canceled: "Zastavené na {{percent}}\u00a0%",
        resume: "Pokračovať",
    },
    online: { translate: "Preložiť", translating: "Prekladá sa…" },
    vocabulary: {
        occurrences: "{{count}}×",
        addAll_one: "Pridať {{count}} slovo k\u00a0obľúbeným",
        addAll_few: "Pridať {{count}} slová k\u00a0obľúbeným",
        addAll_other: "Pridať {{count}} slov k\u00a0obľúbeným",
        confirmMessage: "Každé slovo sa uloží aj s vetou, z ktorej pochádza.",
        confirm: "Pridať",
        added_one: "K obľúbeným pribudlo {{count}} slovo",
        added_few: "K obľúbeným pribudli {{count}} slová",
        added_other: "K obľúbeným pribudlo {{count}} slov",
        noneAdded: "Všetky už máte medzi obľúbenými",
        onlyEasyWords: "Sú tu len ľahké slová",
        showAll: "Zobraziť všetky slová",
        noWords: "Nenašli sa anglické ani slovenské slová",
        showLines: "Zobraziť riadky",
    },
    export: {
        title: "Exportovať",
        txt: { label: "Text (.txt)", description: "Významy pod každým riadkom" },
        srt: { label: "Titulky (.srt)", description: "Významy uvidíte priamo vo videu" },
    },
} satisfies TranslationOf<typeof en>;
