import type { CircleLevel } from "@/models/circle-level";
import type { FinishedGame, PuzzleKey } from "@/models/word-grid";
import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type GameRoutes = {
    CircleLevels: undefined;
    CircleRun: { level: CircleLevel };
    CircleResult: { level: CircleLevel; starCount: number };
    WordGridSetup: undefined;
    WordGridRun: PuzzleKey;
    WordGridResult: PuzzleKey & { game: FinishedGame };
};

export const GAME_SCREENS: ScreenLoaders<GameRoutes> = {
    CircleLevels: () => require("@/screens/learn/CircleLevelsScreen").default,
    CircleRun: () => require("@/screens/learn/CircleRunScreen").default,
    CircleResult: () => require("@/screens/learn/CircleResultScreen").default,
    WordGridSetup: () => require("@/screens/learn/WordGridSetupScreen").default,
    WordGridRun: () => require("@/screens/learn/WordGridRunScreen").default,
    WordGridResult: () => require("@/screens/learn/WordGridResultScreen").default,
};
