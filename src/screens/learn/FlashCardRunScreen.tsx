import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import FlashCardRound from "@/components/flash-cards/FlashCardRound";
import TooFewWords from "@/components/learn/TooFewWords";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import { useFlashCards } from "@/hooks/learn/use-flash-cards";
import type { RootScreenProps } from "@/navigation/root-routes";

const SKELETON_ROWS = [{ height: 6 }, { height: 320 }];

/** Creates a round of flash cards and runs it. */
export default function FlashCardRunScreen({ route }: RootScreenProps<"FlashCardRun">): ReactNode {
    const { t } = useTranslation("learn");
    const query = useFlashCards(route.params);

    if (query.data && query.data.length > 0) {
        return <FlashCardRound cards={query.data} source={route.params.deck.source} />;
    }

    return (
        <Screen kind="modal" title={t("activities.flashCards.title")}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {() => <TooFewWords activity="flashCards" />}
            </QueryView>
        </Screen>
    );
}
