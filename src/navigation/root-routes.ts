import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { HomeTab } from "@/models/settings";
import { DICTIONARY_SCREENS, type DictionaryRoutes } from "@/navigation/routes/dictionary-routes";
import { FILE_TRANSLATOR_SCREENS, type FileTranslatorRoutes } from "@/navigation/routes/file-translator-routes";
import { GAME_SCREENS, type GameRoutes } from "@/navigation/routes/game-routes";
import { LESSON_SCREENS, type LessonRoutes } from "@/navigation/routes/lesson-routes";
import { OCR_SCREENS, type OcrRoutes } from "@/navigation/routes/ocr-routes";
import { SETTINGS_SCREENS, type SettingsRoutes } from "@/navigation/routes/settings-routes";
import { STUDY_SCREENS, type StudyRoutes } from "@/navigation/routes/study-routes";
import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type HomeTabRoutes = Record<HomeTab, undefined>;

export type MainTabRoutes = {
    Dictionary: NavigatorScreenParams<HomeTabRoutes> | undefined;
    Learn: undefined;
    Translate: undefined;
    Stats: undefined;
    More: undefined;
};

export type StackRoutes = DictionaryRoutes &
    FileTranslatorRoutes &
    GameRoutes &
    LessonRoutes &
    OcrRoutes &
    SettingsRoutes &
    StudyRoutes;

export type RootRoutes = StackRoutes & { Tabs: NavigatorScreenParams<MainTabRoutes> | undefined };
export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export const STACK_SCREENS: ScreenLoaders<StackRoutes> = {
    ...DICTIONARY_SCREENS,
    ...FILE_TRANSLATOR_SCREENS,
    ...GAME_SCREENS,
    ...LESSON_SCREENS,
    ...OCR_SCREENS,
    ...SETTINGS_SCREENS,
    ...STUDY_SCREENS,
};
