import { useState } from "react";
import { Keyboard } from "react-native";

import { MAX_INSTANT_TEXT_LENGTH, type TextSelection } from "@/models/instant-lookup";
import type { LookupResult } from "@/models/lookup";

export type InstantSearch = {
    /** What the result explains; null while the user types or when there is no text to explain. */
    selection: TextSelection | null;
    fieldText: string;
    isTooLong: boolean;
    /** Whether there is a result that `cancelSearch` returns to. */
    canCancel: boolean;
    editText: (text: string) => void;
    submitText: () => void;
    cancelSearch: () => void;
    selectSuggestion: (word: LookupResult) => void;
    selectOffset: (offset: number) => void;
    selectLemma: (word: LookupResult) => void;
};

/** The state of the Instant Window, which shows either a result or a search in progress. */
export function useInstantSearch(initialSelection: TextSelection): InstantSearch {
    const [selection, setSelection] = useState(initialSelection);
    const [draftText, setDraftText] = useState<string | null>(null);
    const isTooLong = selection.text.length > MAX_INSTANT_TEXT_LENGTH;
    const hasResult = selection.text !== "" && !isTooLong;

    function showSelection(nextSelection: TextSelection): void {
        Keyboard.dismiss();
        setSelection(nextSelection);
        setDraftText(null);
    }

    return {
        selection: hasResult && draftText === null ? selection : null,
        fieldText: draftText ?? (hasResult ? selection.text : ""),
        isTooLong,
        canCancel: hasResult && draftText !== null,
        editText: setDraftText,
        submitText: () => showSelection(draftText?.trim() ? { text: draftText.trim() } : selection),
        cancelSearch: () => showSelection(selection),
        selectSuggestion: (word) => showSelection({ text: word.form?.text ?? word.headword, word }),
        selectOffset: (offset) => setSelection(({ text }) => ({ text, offset })),
        selectLemma: (word) => setSelection((current) => ({ ...current, word })),
    };
}
