import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useServices } from "@/context/runtime-context";
import { getOtherLanguage, type Language } from "@/models/language";

/** Holds the online translation of `text`, which is in `lang`. Only `refetch` sends a request. */
export function useLineTranslation(text: string, lang: Language): UseQueryResult<string> {
    const { online, network } = useServices();
    // A query rather than a mutation, so that the result outlives a row that scrolls out of the list.
    return useQuery({
        queryKey: ["line-translation", lang, text],
        queryFn: async () => {
            if (online === null || !(await network.isOnline())) {
                throw new Error("The online service is unreachable.");
            }
            return online.translateLine(text.replaceAll("\n", " "), lang, getOtherLanguage(lang));
        },
        enabled: false,
    });
}
