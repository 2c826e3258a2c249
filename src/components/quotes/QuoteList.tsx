import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import QuoteCard from "@/components/quotes/QuoteCard";
import EmptyState from "@/components/ui/EmptyState";
import { selectDailyQuote } from "@/domain/quotes/daily-quote";
import { useToday } from "@/hooks/use-today";
import type { QuoteFilter, Quote, UserQuote } from "@/models/quote";

type QuoteListProps = {
    quotes: Quote[];
    filter: QuoteFilter;
    onAdd: () => void;
    onEdit: (quote: UserQuote) => void;
};

/** The quotes that match `filter`. The unfiltered list starts with the quote of the day. */
export default function QuoteList({ quotes, filter, onAdd, onEdit }: QuoteListProps): ReactNode {
    const { t } = useTranslation("quotes");
    const dailyQuote = selectDailyQuote(quotes, useToday());
    const visibleQuotes =
        filter === "all"
            ? [dailyQuote, ...quotes.filter((quote) => quote !== dailyQuote)]
            : quotes.filter((quote) => quote.kind === filter);

    if (visibleQuotes.length === 0) {
        return (
            <EmptyState
                icon="chatbubble-ellipses-outline"
                title={t("empty.title")}
                message={t("empty.message")}
                action={{ label: t("add"), onPress: onAdd }}
            />
        );
    }

    return (
        <FlatList
            // A new key scrolls to the top, where an added quote appears.
            key={`${filter}:${quotes[0].id}`}
            data={visibleQuotes}
            keyExtractor={(quote) => String(quote.id)}
            renderItem={({ item }) => <QuoteCard quote={item} isDaily={item === dailyQuote} onEdit={onEdit} />}
            contentContainerClassName="gap-3 px-4 pb-4"
        />
    );
}
