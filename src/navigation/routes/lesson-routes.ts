import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type LessonRoutes = {
    Grammar: undefined;
    Quotes: undefined;
};

export const LESSON_SCREENS: ScreenLoaders<LessonRoutes> = {
    Grammar: () => require("@/screens/learn/GrammarScreen").default,
    Quotes: () => require("@/screens/learn/QuotesScreen").default,
};
