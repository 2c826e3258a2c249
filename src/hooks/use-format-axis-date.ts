import { useTranslation } from "react-i18next";

import { useInterfaceLanguage } from "@/hooks/use-interface-language";
import { formatDate } from "@/i18n/format-date";

/** Returns a function that formats a day and month briefly enough for a chart axis. */
export function useFormatAxisDate(): (date: Date) => string {
    const { t } = useTranslation("stats");
    const language = useInterfaceLanguage();

    return (date) => formatDate(date, t("axisDatePattern"), language);
}
