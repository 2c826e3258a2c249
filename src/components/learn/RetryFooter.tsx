import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ResultFooter from "@/components/learn/ResultFooter";
import { useRootNavigation } from "@/navigation/use-root-navigation";

type RetryFooterProps = { hasMistakes: boolean; onRetry: () => void };

/** Offers to repeat the missed words of a run, or to return to the tabs. */
export default function RetryFooter({ hasMistakes, onRetry }: RetryFooterProps): ReactNode {
    const { t } = useTranslation(["learn", "common"]);
    const navigation = useRootNavigation();
    const doneAction = { label: t("common:actions.done"), onPress: () => navigation.popToTop() };

    if (!hasMistakes) {
        return <ResultFooter primaryAction={doneAction} />;
    }
    return <ResultFooter primaryAction={{ label: t("result.retry"), onPress: onRetry }} secondaryAction={doneAction} />;
}
