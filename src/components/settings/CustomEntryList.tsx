import { type ReactNode, useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, Keyboard, View } from "react-native";

import SearchField from "@/components/controls/SearchField";
import CustomEntryRow from "@/components/settings/CustomEntryRow";
import EmptyState from "@/components/ui/EmptyState";
import ListSeparator from "@/components/ui/ListSeparator";
import SectionLabel from "@/components/ui/SectionLabel";
import { toSearchKey } from "@/domain/text/search-key";
import { serializeWordKey } from "@/models/word";
import type { CustomEntry } from "@/storage/words/custom-entry-storage";

type CustomEntryListProps = { entries: CustomEntry[] };

/** A virtualized list of `entries`, under a search field that matches headwords and meanings. */
export default function CustomEntryList({ entries }: CustomEntryListProps): ReactNode {
    const { t } = useTranslation(["settings", "dictionary"]);
    const [text, setText] = useState("");
    const filterKey = toSearchKey(useDeferredValue(text));
    const matchingEntries = entries.filter(({ headword, meanings }) =>
        [headword, ...meanings].some((term) => toSearchKey(term).includes(filterKey)),
    );

    return (
        <>
            <View className="gap-3 px-4 pb-1 pt-3">
                <SearchField aria-label={t("customWords.search")} value={text} onChangeText={setText} />
                <SectionLabel>{t("customWords.count", { count: matchingEntries.length })}</SectionLabel>
            </View>
            {matchingEntries.length === 0 ? (
                <EmptyState
                    icon="search-outline"
                    title={t("dictionary:noListMatch.title")}
                    action={{ label: t("dictionary:noListMatch.action"), onPress: () => setText("") }}
                />
            ) : (
                <FlatList
                    testID="custom-entries"
                    data={matchingEntries}
                    keyExtractor={(entry) => `${entry.pos}:${serializeWordKey(entry)}`}
                    renderItem={({ item }) => <CustomEntryRow entry={item} />}
                    ItemSeparatorComponent={ListSeparator}
                    windowSize={7}
                    keyboardShouldPersistTaps="handled"
                    onScrollBeginDrag={Keyboard.dismiss}
                />
            )}
        </>
    );
}
