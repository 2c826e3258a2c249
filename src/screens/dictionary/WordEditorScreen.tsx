import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import EntryForm from "@/components/editor/EntryForm";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import { useWordDetail } from "@/hooks/dictionary/use-word-detail";
import type { WordKey } from "@/models/word";
import type { WordDetail } from "@/models/word-detail";
import type { RootScreenProps } from "@/navigation/root-routes";

const SKELETON_ROWS = [{ height: 72 }, { height: 104 }, { height: 120 }, { height: 120 }];

/** Edits the entry that the route's `pos` selects, or without `pos` adds one. */
export default function WordEditorScreen({ route, navigation }: RootScreenProps<"WordEditor">): ReactNode {
    const { t } = useTranslation("editor");
    const { lang = "en", headword = "", pos } = route.params ?? {};
    const { data, isLoadingError, refetch } = useWordDetail({ lang, headword });
    // A failed refresh must not replace the form, which holds unsaved text.
    const query = { data, isError: isLoadingError, refetch };

    function isOpenedFromDetail(): boolean {
        return navigation.getState().routes.at(-2)?.name === "WordDetail";
    }

    function handleSaved(word: WordKey): void {
        if (isOpenedFromDetail()) {
            navigation.popTo("WordDetail", word);
        } else {
            navigation.replace("WordDetail", word);
        }
    }

    function handleRemoved(previousWord: WordDetail | null): void {
        const isWordGone = previousWord?.entries.every((entry) => entry.pos === pos && entry.source === "user");
        navigation.pop(isWordGone && isOpenedFromDetail() ? 2 : 1);
    }

    return (
        <Screen kind="modal" title={t(pos === undefined ? "addTitle" : "editTitle")}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {(word) => (
                    <EntryForm
                        word={{ lang, headword }}
                        entry={word?.entries.find((entry) => entry.pos === pos)}
                        onSaved={handleSaved}
                        onRemoved={() => handleRemoved(word)}
                    />
                )}
            </QueryView>
        </Screen>
    );
}
