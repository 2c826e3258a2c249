import { useTranslation } from "react-i18next";

import { type Language, languageSchema } from "@/models/language";

/** Returns the language that the interface is shown in. */
export function useInterfaceLanguage(): Language {
    const { i18n } = useTranslation();
    return languageSchema.parse(i18n.language);
}
