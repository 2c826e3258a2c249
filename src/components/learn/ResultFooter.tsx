import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import ScreenFooter from "@/components/ui/ScreenFooter";
import { useRootNavigation } from "@/navigation/use-root-navigation";

type ResultFooterProps = { hasMistakes: boolean; onRetry: () => void };

/** Offers to repeat the missed words of a run, or to return to the tabs. */
export default function ResultFooter({ hasMistakes, onRetry }: ResultFooterProps): ReactNode {
    const { t } = useTranslation(["learn", "common"]);
    const navigation = useRootNavigation();

    return (
        <ScreenFooter>
            {hasMistakes && <Button label={t("result.retry")} onPress={onRetry} />}
            <Button
                variant={hasMistakes ? "secondary" : "primary"}
                label={t("common:actions.done")}
                onPress={() => navigation.popToTop()}
            />
        </ScreenFooter>
    );
}
