import { useMutation } from "@tanstack/react-query";

import { useRuntime } from "@/context/runtime-context";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import { MAX_HEADWORD_LENGTH } from "@/models/user-entry";
import { detectLanguageOnline, type OnlineDetection } from "@/services/online-detection";
import { lookupWord } from "@/storage/words/lookup-storage";

export type SearchSubmission = {
    isSubmitted: boolean;
    /** The online detector's answer for the current text; null if it was not asked. */
    onlineDetection: OnlineDetection | null;
    submitSearch: () => void;
};

/** Handles the search key: opens a whole-word match, or asks the online detector when no local rule decides. */
export function useSearchSubmission(query: string): SearchSubmission {
    const { databases, services } = useRuntime();
    const openWord = useOpenWord();

    const { mutate, variables, data } = useMutation({
        mutationFn: async (text: string) => {
            const { lang, results } = await lookupWord(databases, text, 1);
            const match = results.find(({ matchType }) => matchType !== "prefix" && matchType !== "typo");
            if (match) {
                openWord(match);
            }
            const isUndecided = lang === null && text !== "" && text.length <= MAX_HEADWORD_LENGTH;
            return isUndecided ? detectLanguageOnline(services, text) : null;
        },
    });

    const isSubmitted = variables === query;
    return { isSubmitted, onlineDetection: isSubmitted ? (data ?? null) : null, submitSearch: () => mutate(query) };
}
