import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/controls/IconButton";
import CustomEntryList from "@/components/settings/CustomEntryList";
import WordListSkeleton from "@/components/skeletons/WordListSkeleton";
import EmptyState from "@/components/ui/EmptyState";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import { useUserEntries } from "@/hooks/dictionary/use-user-entries";
import type { RootScreenProps } from "@/navigation/root-routes";

/** The user's own and overridden entries. */
export default function CustomWordsScreen({ navigation }: RootScreenProps<"CustomWords">): ReactNode {
    const { t } = useTranslation(["settings", "dictionary"]);
    const query = useUserEntries();
    const addAction = { label: t("dictionary:addWord"), onPress: () => navigation.navigate("WordEditor") };

    return (
        <Screen title={t("customWords.title")} actions={<IconButton icon="add" size={26} {...addAction} />}>
            <QueryView query={query} skeleton={<WordListSkeleton />}>
                {(entries) =>
                    entries.length === 0 ? (
                        <EmptyState
                            icon="create-outline"
                            title={t("customWords.emptyTitle")}
                            message={t("customWords.emptyMessage")}
                            action={addAction}
                        />
                    ) : (
                        <CustomEntryList entries={entries} />
                    )
                }
            </QueryView>
        </Screen>
    );
}
