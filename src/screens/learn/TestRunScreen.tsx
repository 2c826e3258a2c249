import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import TooFewWords from "@/components/learn/TooFewWords";
import CardsSkeleton from "@/components/skeletons/CardsSkeleton";
import QueryView from "@/components/ui/QueryView";
import Screen from "@/components/ui/Screen";
import TestRun from "@/components/word-test/TestRun";
import { useSaveTest, useTestQuestions } from "@/hooks/learn/use-test";
import { OPTION_COUNT } from "@/models/question";
import type { RootScreenProps } from "@/navigation/root-routes";

const SKELETON_ROWS = [{ height: 166 }, ...Array.from({ length: OPTION_COUNT }, () => ({ height: 56 }))];

/** Creates a multiple-choice test, runs it and saves its score. */
export default function TestRunScreen({ route }: RootScreenProps<"TestRun">): ReactNode {
    const { t } = useTranslation("learn");
    const query = useTestQuestions(route.params);
    const saveMutation = useSaveTest(route.params);

    if (query.data && query.data.length > 0) {
        return <TestRun questions={query.data} saveMutation={saveMutation} />;
    }

    return (
        <Screen kind="modal" title={t("activities.test.title")}>
            <QueryView query={query} skeleton={<CardsSkeleton rows={SKELETON_ROWS} />}>
                {() => <TooFewWords activity="test" />}
            </QueryView>
        </Screen>
    );
}
