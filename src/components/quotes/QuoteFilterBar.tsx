import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import Chip from "@/components/controls/Chip";
import { QUOTE_KINDS } from "@/models/quote";
import type { QuoteFilter } from "@/models/quote";

const FILTERS: QuoteFilter[] = ["all", "user", ...QUOTE_KINDS];

type QuoteFilterBarProps = { value: QuoteFilter; onChange: (filter: QuoteFilter) => void };

/** The chips that choose which quotes are listed. */
export default function QuoteFilterBar({ value, onChange }: QuoteFilterBarProps): ReactNode {
    const { t } = useTranslation("quotes");

    return (
        <View role="radiogroup" aria-label={t("title")}>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-2 px-4 py-1">
                {FILTERS.map((filter) => (
                    <Chip
                        key={filter}
                        role="radio"
                        label={t(`filters.${filter}`)}
                        isSelected={filter === value}
                        onPress={() => onChange(filter)}
                    />
                ))}
            </ScrollView>
        </View>
    );
}
