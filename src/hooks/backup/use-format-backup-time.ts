import { useFormatDay } from "@/hooks/use-format-day";
import { useInterfaceLanguage } from "@/hooks/use-interface-language";
import { formatDate } from "@/i18n/format-date";

/** Returns a function that formats the day and time of a backup, such as "Today, 10:00". */
export function useFormatBackupTime(): (date: Date) => string {
    const formatDay = useFormatDay();
    const language = useInterfaceLanguage();
    return (date) => `${formatDay(date)}, ${formatDate(date, "p", language)}`;
}
