import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type FileTranslatorRoutes = {
    FileTranslator: undefined;
};

export const FILE_TRANSLATOR_SCREENS: ScreenLoaders<FileTranslatorRoutes> = {
    FileTranslator: () => require("@/screens/translate/FileTranslatorScreen").default,
};
