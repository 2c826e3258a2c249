// Hermes has no Intl.PluralRules, and i18next silently falls back to English plural rules without it.
import "@formatjs/intl-pluralrules/polyfill-force.js";
import "@formatjs/intl-pluralrules/locale-data/en.js";
import "@formatjs/intl-pluralrules/locale-data/sk.js";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import en from "@/i18n/en/namespaces";
import sk from "@/i18n/sk/namespaces";

declare module "i18next" {
    interface CustomTypeOptions {
        defaultNS: "common";
        resources: typeof en;
    }
}

/** Components translate through `useTranslation`; code that runs outside React uses this instance. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
    resources: { en, sk },
    lng: "en",
    fallbackLng: "en",
    defaultNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false },
});
