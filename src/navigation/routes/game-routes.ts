import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type GameRoutes = {
    CircleLevels: undefined;
    WordGridSetup: undefined;
};

export const GAME_SCREENS: ScreenLoaders<GameRoutes> = {
    CircleLevels: () => require("@/screens/learn/CircleLevelsScreen").default,
    WordGridSetup: () => require("@/screens/learn/WordGridSetupScreen").default,
};
