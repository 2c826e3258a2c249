import type { ReactNode } from "react";
import { View } from "react-native";

import InstantNoMatch from "@/components/instant-window/InstantNoMatch";
import InstantResult from "@/components/instant-window/InstantResult";
import InstantSearchBar from "@/components/instant-window/InstantSearchBar";
import InstantSkeleton from "@/components/instant-window/InstantSkeleton";
import InstantSuggestions from "@/components/instant-window/InstantSuggestions";
import type { OpenInAppHandler } from "@/components/instant-window/open-in-app-handler";
import SentenceBar from "@/components/instant-window/SentenceBar";
import QueryView from "@/components/ui/QueryView";
import { useInstantLookup } from "@/hooks/reading/use-instant-lookup";
import { useInstantSearch } from "@/hooks/reading/use-instant-search";
import type { TextSelection } from "@/models/instant-lookup";
import type { InstantLookup } from "@/storage/reading/instant-lookup-storage";

type InstantContentProps = { initialSelection: TextSelection; onOpenInApp: OpenInAppHandler };

/** The inside of the Instant Window. It needs no navigator, so that both roots can show it. */
export default function InstantContent({ initialSelection, onOpenInApp }: InstantContentProps): ReactNode {
    const search = useInstantSearch(initialSelection);
    const lookupQuery = useInstantLookup(search.selection);
    const context = lookupQuery.data?.context;

    function renderLookup(lookup: InstantLookup): ReactNode {
        const handlers = { onSelectLemma: search.selectLemma, onOpenInApp };
        return lookup.match ? (
            <InstantResult {...lookup.match} context={lookup.context} {...handlers} />
        ) : (
            <InstantNoMatch key={lookup.query} lookup={lookup} {...handlers} />
        );
    }

    if (lookupQuery.isLoading) {
        return <InstantSkeleton />;
    }
    return (
        <View testID="instant-window" className="shrink gap-2">
            {context ? (
                <SentenceBar context={context} onSelect={search.selectOffset} onSearch={() => search.editText("")} />
            ) : (
                <InstantSearchBar search={search} />
            )}
            {search.selection === null ? (
                <InstantSuggestions search={search} />
            ) : (
                <QueryView query={lookupQuery} skeleton={null}>
                    {renderLookup}
                </QueryView>
            )}
        </View>
    );
}
