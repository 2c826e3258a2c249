import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import SearchField from "@/components/controls/SearchField";
import type { InstantSearch } from "@/hooks/reading/use-instant-search";

type InstantSearchBarProps = { search: InstantSearch };

/** The window's search field, which opens the keyboard only when there is no result to cover. */
export default function InstantSearchBar({ search }: InstantSearchBarProps): ReactNode {
    const { t } = useTranslation();

    return (
        <View className={`flex-row items-center pl-4 ${search.canCancel ? "pr-1" : "pr-4"}`}>
            <View className="flex-1">
                <SearchField
                    autoFocus={search.selection === null}
                    value={search.fieldText}
                    onChangeText={search.editText}
                    onSubmitEditing={search.submitText}
                />
            </View>
            {search.canCancel && (
                <IconButton icon="arrow-undo-outline" label={t("actions.cancel")} onPress={search.cancelSearch} />
            )}
        </View>
    );
}
