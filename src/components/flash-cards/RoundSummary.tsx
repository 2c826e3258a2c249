import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import RatedCardList from "@/components/flash-cards/RatedCardList";
import RetryFooter from "@/components/learn/RetryFooter";
import ResultSummary from "@/components/learn/ResultSummary";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import { useCreateRoundOptions } from "@/hooks/learn/use-flash-cards";
import type { FlashCard } from "@/models/flash-card";
import { toWordKey } from "@/models/word";
import { useRootNavigation } from "@/navigation/use-root-navigation";

type RoundSummaryProps = { knownCards: FlashCard[]; unknownCards: FlashCard[] };

/** The result of a finished round of flash cards. */
export default function RoundSummary({ knownCards, unknownCards }: RoundSummaryProps): ReactNode {
    const { t } = useTranslation("learn");
    const navigation = useRootNavigation();
    const createRoundOptions = useCreateRoundOptions();
    const knownCount = knownCards.length;
    const totalCount = knownCount + unknownCards.length;

    function handleRetry(): void {
        navigation.replace("FlashCardRun", createRoundOptions({ source: "retry", words: unknownCards.map(toWordKey) }));
    }

    return (
        <>
            <ScreenScrollView>
                <ResultSummary
                    correctCount={knownCount}
                    totalCount={totalCount}
                    message={t("flashCards.knownCount", { knownCount, totalCount })}
                />
                <RatedCardList rating="unknown" cards={unknownCards} />
                <RatedCardList rating="known" cards={knownCards} />
            </ScreenScrollView>
            <RetryFooter hasMistakes={unknownCards.length > 0} onRetry={handleRetry} />
        </>
    );
}
