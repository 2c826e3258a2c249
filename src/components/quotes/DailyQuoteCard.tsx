import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import SectionLabel from "@/components/ui/SectionLabel";
import { selectDailyQuote } from "@/domain/quotes/daily-quote";
import { useFormatAttribution } from "@/hooks/quotes/use-format-attribution";
import { useQuotes } from "@/hooks/quotes/use-quotes";
import { useToday } from "@/hooks/use-today";
import { useRootNavigation } from "@/navigation/use-root-navigation";

/** Today's quote on Home. It opens Quotes, which also offers the retry after a failed read. */
export default function DailyQuoteCard(): ReactNode {
    const { t } = useTranslation("quotes");
    const navigation = useRootNavigation();
    const formatAttribution = useFormatAttribution();
    const today = useToday();
    const { data: quotes, isPending } = useQuotes();

    if (isPending) {
        return <Card className="min-h-[104px] grow" />;
    }

    const quote = quotes && selectDailyQuote(quotes, today);
    const text = quote?.text ?? t("openQuotes");

    return (
        <Pressable
            role="button"
            aria-label={`${t("quoteOfDay")}: ${text}`}
            onPress={() => navigation.navigate("Quotes")}
            className="min-h-[104px] grow justify-between rounded-card bg-card p-3.5 active:opacity-70"
        >
            <SectionLabel>{t("quoteOfDay")}</SectionLabel>
            <AppText variant="example" numberOfLines={2}>
                {text}
            </AppText>
            <AppText variant="caption" color="muted" numberOfLines={1}>
                {quote && formatAttribution(quote)}
            </AppText>
        </Pressable>
    );
}
