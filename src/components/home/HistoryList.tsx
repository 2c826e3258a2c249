import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/controls/IconButton";
import TextButton from "@/components/controls/TextButton";
import PagedList from "@/components/home/PagedList";
import EmptyState from "@/components/ui/EmptyState";
import WordRow from "@/components/word/WordRow";
import { useRequestConfirmation } from "@/context/confirm-context";
import { useHomeSearch } from "@/context/home-search-context";
import { useClearHistory, useDeleteHistoryItem } from "@/hooks/dictionary/use-history";
import { useHomeList } from "@/hooks/dictionary/use-home-list";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import { useFormatDay } from "@/hooks/use-format-day";
import { listHistory } from "@/storage/user/history-storage";

/** The words that the user opened, grouped by day. */
export default function HistoryList(): ReactNode {
    const { t } = useTranslation("dictionary");
    const query = useHomeList({ queryKey: ["history"], tables: ["history", "user_entries"], listPage: listHistory });
    const { query: filter, focusSearchField } = useHomeSearch();
    const openWord = useOpenWord();
    const formatDay = useFormatDay();
    const requestConfirmation = useRequestConfirmation();
    const { mutate: deleteItem } = useDeleteHistoryItem();
    const { mutate: clearHistory } = useClearHistory();

    async function handleClear(): Promise<void> {
        if (await requestConfirmation({ ...t("history.clearPrompt", { returnObjects: true }), isDestructive: true })) {
            clearHistory();
        }
    }

    return (
        <PagedList
            testID="history-list"
            query={query}
            getKey={(item) => String(item.id)}
            getSectionTitle={(item) => formatDay(new Date(item.viewedAt))}
            headerAction={
                filter === "" && <TextButton label={t("history.clear")} onPress={handleClear} className="px-4" />
            }
            renderRow={(item) => (
                <WordRow
                    word={item}
                    onPress={() => openWord(item)}
                    action={
                        <IconButton
                            icon="close"
                            size={18}
                            label={t("history.deleteItem", { headword: item.headword })}
                            onPress={() => deleteItem(item.id)}
                        />
                    }
                />
            )}
            emptyState={
                <EmptyState
                    icon="time-outline"
                    title={t("history.empty")}
                    action={{ label: t("search.start"), onPress: focusSearchField }}
                />
            }
        />
    );
}
