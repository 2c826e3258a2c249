import { i18n } from "@/i18n/i18n";
import { languageSchema } from "@/models/language";
import type { Settings } from "@/models/settings";

/** Switches the interface to `preference`, or for "system" to the first supported one of `deviceLanguageCodes`. */
export function applyInterfaceLanguage(preference: Settings["interfaceLanguage"], deviceLanguageCodes: string[]): void {
    const language =
        [preference, ...deviceLanguageCodes].find((code) => languageSchema.safeParse(code).success) ?? "en";
    if (language !== i18n.language) {
        void i18n.changeLanguage(language);
    }
}
