import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import QuoteFilterBar from "@/components/quotes/QuoteFilterBar";
import QuoteList from "@/components/quotes/QuoteList";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import { useQuotes } from "@/hooks/quotes/use-quotes";
import type { RootScreenProps } from "@/navigation/root-routes";

const SKELETON_ROWS = [{ height: 140 }, { height: 116 }, { height: 116 }];

/** The bundled quotes and the user's own. */
export default function QuotesScreen({ route, navigation }: RootScreenProps<"Quotes">): ReactNode {
    const { t } = useTranslation("quotes");
    const query = useQuotes();
    const filter = route.params?.filter ?? "all";
    // The list has no top padding, because the filter bar provides it.
    const skeleton = (
        <View className="pointer-events-none -mt-4 flex-1">
            <CardsSkeleton rows={SKELETON_ROWS} />
        </View>
    );

    function handleAdd(): void {
        navigation.navigate("QuoteEditor");
    }

    return (
        <Screen title={t("title")} actions={<IconButton icon="add" label={t("add")} size={26} onPress={handleAdd} />}>
            <QuoteFilterBar value={filter} onChange={(value) => navigation.setParams({ filter: value })} />
            <QueryView query={query} skeleton={skeleton}>
                {(quotes) => (
                    <QuoteList
                        quotes={quotes}
                        filter={filter}
                        onAdd={handleAdd}
                        onEdit={(quote) => navigation.navigate("QuoteEditor", { quote })}
                    />
                )}
            </QueryView>
        </Screen>
    );
}
