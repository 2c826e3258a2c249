import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import AppText from "@/components/ui/AppText";
import SectionLabel from "@/components/ui/SectionLabel";
import { useFormatAttribution } from "@/hooks/quotes/use-format-attribution";
import { useShareText } from "@/hooks/use-share-text";
import type { Quote, UserQuote } from "@/models/quote";

type QuoteCardProps = { quote: Quote; isDaily: boolean; onEdit: (quote: UserQuote) => void };

/** A quote with its translation and author. Any quote can be shared, and the user's own edited. */
export default function QuoteCard({ quote, isDaily, onEdit }: QuoteCardProps): ReactNode {
    const { t } = useTranslation("quotes");
    const shareText = useShareText();
    const formatAttribution = useFormatAttribution();
    const translation = quote.kind === "user" ? null : quote.translation;

    function handleShare(): void {
        const lines = [quote.text, translation, quote.author && `— ${formatAttribution(quote)}`];
        shareText(lines.filter(Boolean).join("\n"));
    }

    return (
        <View
            testID="quote-card"
            className={`rounded-card bg-card pt-3.5 ${isDaily ? "border border-dashed border-accent" : ""}`}
        >
            <View className="gap-1 px-3.5">
                {isDaily && <SectionLabel color="accent">{t("quoteOfDay")}</SectionLabel>}
                <AppText variant="headword">{quote.text}</AppText>
                {translation !== null && <AppText variant="example">{translation}</AppText>}
            </View>
            <View className="flex-row items-center">
                <AppText variant="caption" color="muted" className="flex-1 px-3.5 py-2">
                    {formatAttribution(quote)}
                </AppText>
                {quote.kind === "user" && (
                    <IconButton icon="create-outline" label={t("edit")} size={20} onPress={() => onEdit(quote)} />
                )}
                <IconButton icon="share-social-outline" label={t("share")} size={20} onPress={handleShare} />
            </View>
        </View>
    );
}
