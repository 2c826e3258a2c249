import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";

import { useInterfaceLanguage } from "@/hooks/use-interface-language";
import { useToday } from "@/hooks/use-today";
import { formatDate } from "@/i18n/format-date";

/** Returns a function that names a day in the interface language: "Today", "Yesterday" or its date. */
export function useFormatDay(): (date: Date) => string {
    const { t } = useTranslation();
    const language = useInterfaceLanguage();
    const today = parseISO(useToday());

    return (date) => {
        const elapsedDayCount = differenceInCalendarDays(today, date);
        if (elapsedDayCount === 0) {
            return t("days.today");
        }
        return elapsedDayCount === 1 ? t("days.yesterday") : formatDate(date, "PPP", language);
    };
}
