import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import InstantBody from "@/components/instant-window/InstantBody";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import SuggestionList from "@/components/word/SuggestionList";
import { useLookup } from "@/hooks/dictionary/use-lookup";
import type { InstantSearch } from "@/hooks/reading/use-instant-search";
import { useSetting } from "@/hooks/use-settings";
import { MAX_INSTANT_TEXT_LENGTH } from "@/models/instant-lookup";

type InstantSuggestionsProps = { search: InstantSearch };

/** What lies under the search field until a search is submitted. It follows the window's own suggestion settings. */
export default function InstantSuggestions({ search }: InstantSuggestionsProps): ReactNode {
    const { t } = useTranslation("reading");
    const settings = useSetting("suggestInstant");
    const query = search.fieldText.trim();
    const results = useLookup(settings.on ? query : "", settings.max).data?.results ?? [];

    if (query === "") {
        return (
            <InstantBody>
                {search.isTooLong ? (
                    <Banner
                        tone="info"
                        title={t("tooLong.title")}
                        message={t("tooLong.message", { limit: MAX_INSTANT_TEXT_LENGTH })}
                    />
                ) : (
                    <AppText variant="detail" color="muted" className="py-4 text-center">
                        {t("searchHint")}
                    </AppText>
                )}
            </InstantBody>
        );
    }
    return (
        <InstantBody fixedHeight={settings.on ? "suggestions" : undefined}>
            {results.length > 0 ? (
                <SuggestionList results={results} onSelect={search.selectSuggestion} />
            ) : (
                <Button variant="secondary" icon="search" label={t("lookUp")} onPress={search.submitText} />
            )}
        </InstantBody>
    );
}
