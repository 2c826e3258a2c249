import type { Language } from "@/models/language";
import type { LessonAnswer, LessonQuestion } from "@/models/lesson";
import type { QuoteFilter, UserQuote } from "@/models/quote";
import type { ScreenLoaders } from "@/navigation/screen-loaders";

/** `lang` is the language of a lesson's text and explanations. */
export type LessonRoutes = {
    Grammar: undefined;
    GrammarLesson: { lessonId: string; lang?: Language };
    GrammarQuiz: { lessonId: string; lang: Language; questions: LessonQuestion[] };
    GrammarResult: { lessonId: string; lang: Language; answers: LessonAnswer[] };
    Quotes: { filter?: QuoteFilter } | undefined;
    QuoteEditor: { quote: UserQuote } | undefined;
};

export const LESSON_SCREENS: ScreenLoaders<LessonRoutes> = {
    Grammar: () => require("@/screens/learn/GrammarScreen").default,
    GrammarLesson: () => require("@/screens/learn/GrammarLessonScreen").default,
    GrammarQuiz: () => require("@/screens/learn/GrammarQuizScreen").default,
    GrammarResult: () => require("@/screens/learn/GrammarResultScreen").default,
    Quotes: () => require("@/screens/learn/QuotesScreen").default,
    QuoteEditor: () => require("@/screens/learn/QuoteEditorScreen").default,
};
