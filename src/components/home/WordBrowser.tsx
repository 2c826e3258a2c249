import { type ReactNode, useState } from "react";
import { View } from "react-native";

import LanguageSwitch from "@/components/controls/LanguageSwitch";
import WordWindowList from "@/components/home/WordWindowList";
import WordListSkeleton from "@/components/skeletons/WordListSkeleton";
import QueryView from "@/components/ui/QueryView";
import { useHomeSearch } from "@/context/home-search-context";
import { useWordWindow } from "@/hooks/dictionary/use-word-window";
import { useDeferredQuery } from "@/hooks/use-deferred-query";
import type { Language } from "@/models/language";

/** The full word list, which follows the search field. */
export default function WordBrowser(): ReactNode {
    const search = useHomeSearch();
    // The user's choice holds until the text changes and its language is detected.
    const [selection, setSelection] = useState<{ lang: Language; query: string }>({ lang: "en", query: "" });
    const lang = selection.query === search.query ? selection.lang : (search.lang ?? selection.lang);
    const { query, extendWindow, recenterWindow } = useWordWindow(lang, search.query);
    const deferredQuery = useDeferredQuery(query);

    return (
        <View className="flex-1">
            <QueryView query={deferredQuery} skeleton={<WordListSkeleton />}>
                {(wordWindow) => (
                    <WordWindowList
                        key={`${wordWindow.lang}:${wordWindow.anchor}`}
                        wordWindow={wordWindow}
                        onEndReached={extendWindow}
                        onScrollIdle={recenterWindow}
                    />
                )}
            </QueryView>
            <View className="absolute bottom-2.5 right-4">
                <LanguageSwitch value={lang} onChange={(value) => setSelection({ lang: value, query: search.query })} />
            </View>
        </View>
    );
}
