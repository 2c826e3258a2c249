import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import EmptyState from "@/components/ui/EmptyState";
import { useRootNavigation } from "@/navigation/use-root-navigation";

type TooFewWordsProps = { activity: "test" | "flashCards" };

/** Replaces a run whose source has too few words. */
export default function TooFewWords({ activity }: TooFewWordsProps): ReactNode {
    const { t } = useTranslation("learn");
    const navigation = useRootNavigation();

    return (
        <EmptyState
            icon="add-circle-outline"
            title={t("tooFewWords.title")}
            message={t(`tooFewWords.${activity}`)}
            action={{
                label: t("tooFewWords.openDictionary"),
                onPress: () => navigation.popTo("Tabs", { screen: "Dictionary" }),
            }}
        >
            <Button variant="text" label={t("tooFewWords.changeSource")} onPress={() => navigation.goBack()} />
        </EmptyState>
    );
}
