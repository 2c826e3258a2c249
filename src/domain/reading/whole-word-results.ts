import { removeDiacritics } from "@/domain/text/search-key";
import type { LookupResult } from "@/models/lookup";

/** Keeps the results that `query` is a form of. A known word with diacritics excludes those with other diacritics. */
export function selectWholeWordResults(query: string, results: LookupResult[]): LookupResult[] {
    const exactResults = results.filter(({ matchType }) => matchType === "exact" || matchType === "inflection");
    if (exactResults.length > 0 && query !== removeDiacritics(query)) {
        return exactResults;
    }
    return [...exactResults, ...results.filter(({ matchType }) => matchType === "unaccented")];
}
