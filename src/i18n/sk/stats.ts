import type en from "@/i18n/en/stats";
import type { TranslationOf } from "@/i18n/translation-of";

export default {
    tiles: {
        lookups: "Hľadania za 30 dní",
        favorites: "Obľúbené",
        knownWords: "Naučené slová",
        testAverage: "Priemer testov",
    },
    percent: "{{value}}\u00a0%",
    lookupsPerDay: "Hľadané slová za deň",
    favoritesPerWeek: "Nové obľúbené za týždeň",
    noLookups: "Graf sa zobrazí, keď vyhľadáte slovo.",
    noFavorites: "Graf sa zobrazí, keď slovo označíte hviezdičkou.",
    axisDatePattern: "d. M.",
    recentTests: "Posledné testy",
    takeTest: "Urobte si prvý test",
    empty: {
        title: "Zatiaľ nie je čo počítať",
        message: "Vyhľadajte niekoľko slov alebo dokončite test a uvidíte tu svoj pokrok.",
        action: "Vyhľadať slovo",
    },
} satisfies TranslationOf<typeof en>;
