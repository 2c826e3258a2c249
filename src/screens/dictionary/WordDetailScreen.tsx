import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import AdBanner from "@/components/ads/AdBanner";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import EmptyState from "@/components/ui/EmptyState";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import EditWordButton from "@/components/word/EditWordButton";
import FavoriteButton from "@/components/word/FavoriteButton";
import ShareWordButton from "@/components/word/ShareWordButton";
import WordDetailContent from "@/components/word/WordDetailContent";
import { useWordDetail } from "@/hooks/dictionary/use-word-detail";
import { toWordKey } from "@/models/word";
import type { RootScreenProps } from "@/navigation/root-routes";

const SKELETON_ROWS = [{ height: 68 }, { height: 220 }, { height: 140 }];

/** Every entry of one word. */
export default function WordDetailScreen({ route, navigation }: RootScreenProps<"WordDetail">): ReactNode {
    const { t } = useTranslation("word");
    const wordKey = toWordKey(route.params);
    const query = useWordDetail(wordKey);

    const actions = query.data && (
        <>
            <ShareWordButton word={query.data} />
            <EditWordButton word={query.data} />
            <FavoriteButton word={wordKey} />
        </>
    );

    return (
        <Screen actions={actions}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {(word) =>
                    word === null ? (
                        <EmptyState
                            icon="help-circle-outline"
                            title={t("missing.title")}
                            message={t("missing.message", { headword: wordKey.headword })}
                            action={{ label: t("addWord"), onPress: () => navigation.navigate("WordEditor", wordKey) }}
                        />
                    ) : (
                        <WordDetailContent word={word} form={route.params.form} />
                    )
                }
            </QueryView>
            <AdBanner />
        </Screen>
    );
}
