import { type ReactNode, useDeferredValue, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import AdBanner from "@/components/ads/AdBanner";
import IconButton from "@/components/controls/IconButton";
import SearchField from "@/components/controls/SearchField";
import DailyCardPager from "@/components/home/DailyCardPager";
import SearchResults from "@/components/home/SearchResults";
import Collapsible from "@/components/ui/Collapsible";
import Screen from "@/components/ui/Screen";
import { HomeSearchContext } from "@/context/home-search-context";
import { useLookup } from "@/hooks/dictionary/use-lookup";
import { useSearchSubmission } from "@/hooks/dictionary/use-search-submission";
import { useSetting } from "@/hooks/use-settings";
import HomeTabNavigator from "@/navigation/HomeTabNavigator";
import { useRootNavigation } from "@/navigation/use-root-navigation";

/** The search field, the daily cards and the word lists. */
export default function HomeScreen(): ReactNode {
    const { t } = useTranslation(["dictionary", "common"]);
    const navigation = useRootNavigation();
    const keyboardOnStart = useSetting("keyboardOnStart");
    const inputRef = useRef<TextInput>(null);
    const [text, setText] = useState("");
    const [isListScrolled, setIsListScrolled] = useState(false);
    const query = text.trim();
    const lookupQuery = useLookup(query, useSetting("suggestApp").max);
    const submission = useSearchSubmission(query);
    // The lists below follow at a lower priority than the typed text and its suggestions.
    const listLookup = useDeferredValue(lookupQuery.data);

    function focusSearchField(): void {
        // Android's Back key hides the keyboard without a blur, and `focus` is a no-op on a focused input.
        inputRef.current?.blur();
        inputRef.current?.focus();
    }

    const homeSearch = {
        query: listLookup?.query ?? "",
        lang: listLookup?.lang ?? null,
        focusSearchField,
        clearSearchField: () => setText(""),
        setIsListScrolled,
    };

    return (
        <Screen
            kind="tab"
            title={t("common:appName")}
            actions={
                <IconButton
                    icon="add"
                    size={26}
                    label={t("addWord")}
                    onPress={() => navigation.navigate("WordEditor")}
                />
            }
        >
            <View className="px-4 py-3">
                <SearchField
                    ref={inputRef}
                    autoFocus={keyboardOnStart}
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={submission.submitSearch}
                    emptyAccessory={
                        <IconButton
                            icon="camera-outline"
                            color="accent"
                            label={t("search.camera")}
                            onPress={() => navigation.navigate("Ocr")}
                        />
                    }
                />
            </View>
            {query === "" ? (
                <Collapsible isCollapsed={isListScrolled}>
                    <DailyCardPager />
                </Collapsible>
            ) : (
                <SearchResults lookupQuery={lookupQuery} submission={submission} />
            )}
            <HomeSearchContext value={homeSearch}>
                <HomeTabNavigator />
            </HomeSearchContext>
            <AdBanner />
        </Screen>
    );
}
