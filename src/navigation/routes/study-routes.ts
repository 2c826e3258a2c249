import type { DeckSource, RoundOptions } from "@/models/flash-card";
import type { AnsweredQuestion, Question, TestOptions } from "@/models/question";
import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type StudyRoutes = {
    TestSetup: undefined;
    TestRun: TestOptions;
    TestRetry: { questions: Question[] };
    TestResult: { answers: AnsweredQuestion[] };
    FlashCardSetup: { source: DeckSource } | undefined;
    FlashCardRun: RoundOptions;
};

export const STUDY_SCREENS: ScreenLoaders<StudyRoutes> = {
    TestSetup: () => require("@/screens/learn/TestSetupScreen").default,
    TestRun: () => require("@/screens/learn/TestRunScreen").default,
    TestRetry: () => require("@/screens/learn/TestRetryScreen").default,
    TestResult: () => require("@/screens/learn/TestResultScreen").default,
    FlashCardSetup: () => require("@/screens/learn/FlashCardSetupScreen").default,
    FlashCardRun: () => require("@/screens/learn/FlashCardRunScreen").default,
};
