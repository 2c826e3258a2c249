import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type StudyRoutes = {
    TestSetup: undefined;
    FlashCardSetup: undefined;
};

export const STUDY_SCREENS: ScreenLoaders<StudyRoutes> = {
    TestSetup: () => require("@/screens/learn/TestSetupScreen").default,
    FlashCardSetup: () => require("@/screens/learn/FlashCardSetupScreen").default,
};
