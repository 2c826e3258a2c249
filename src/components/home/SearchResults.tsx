import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import NoMatchCard from "@/components/home/NoMatchCard";
import QueryView from "@/components/ui/QueryView";
import SectionLabel from "@/components/ui/SectionLabel";
import SuggestionList from "@/components/word/SuggestionList";
import type { CompletedLookup } from "@/hooks/dictionary/use-lookup";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import type { SearchSubmission } from "@/hooks/dictionary/use-search-submission";
import { useSetting } from "@/hooks/use-settings";

type SearchResultsProps = { lookupQuery: UseQueryResult<CompletedLookup>; submission: SearchSubmission };

/** The suggestions under the search field. With suggestions off, they appear only after a submit. */
export default function SearchResults({ lookupQuery, submission }: SearchResultsProps): ReactNode {
    const { t } = useTranslation("dictionary");
    const openWord = useOpenWord();
    const isVisible = useSetting("suggestApp").on || submission.isSubmitted;

    function renderLookup({ query, lang, results }: CompletedLookup): ReactNode {
        if (query === "") {
            return null;
        }
        const hasMatch = results.some(({ matchType }) => matchType !== "typo");
        return (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-2">
                {!hasMatch && results.length > 0 && <SectionLabel>{t("noMatch.corrections")}</SectionLabel>}
                {results.length > 0 && <SuggestionList results={results} onSelect={openWord} />}
                {!hasMatch && (
                    <NoMatchCard
                        query={query}
                        lang={lang ?? results.at(0)?.lang ?? null}
                        onlineDetection={submission.onlineDetection}
                    />
                )}
            </ScrollView>
        );
    }

    if (!isVisible) {
        return null;
    }
    return (
        <View className="mx-4 mb-1 max-h-[42%] overflow-hidden rounded-card">
            <QueryView query={lookupQuery} skeleton={null}>
                {renderLookup}
            </QueryView>
        </View>
    );
}
