import { useTranslation } from "react-i18next";

import { useInterfaceLanguage } from "@/hooks/use-interface-language";
import type { Quote } from "@/models/quote";

/** Returns a function that names a quote's author, or else its kind, in the interface language. */
export function useFormatAttribution(): (quote: Quote) => string {
    const { t } = useTranslation("quotes");
    const lang = useInterfaceLanguage();
    return (quote) => (quote.kind === "user" ? quote.author : quote.author?.[lang]) ?? t(`sources.${quote.kind}`);
}
