import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { sk } from "date-fns/locale/sk";

import type { Language } from "@/models/language";

const LOCALES = { en: enGB, sk };

/** Formats `date` with a date-fns `pattern` in `language`. */
export function formatDate(date: Date, pattern: string, language: Language): string {
    return format(date, pattern, { locale: LOCALES[language] });
}
