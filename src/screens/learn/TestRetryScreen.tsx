import type { ReactNode } from "react";

import TestRun from "@/components/word-test/TestRun";
import type { RootScreenProps } from "@/navigation/root-routes";

/** Repeats wrongly answered questions. Their answers have just been shown, so the score is not saved. */
export default function TestRetryScreen({ route }: RootScreenProps<"TestRetry">): ReactNode {
    return <TestRun questions={route.params.questions} />;
}
