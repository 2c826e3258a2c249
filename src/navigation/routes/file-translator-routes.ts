import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type FileTranslatorRoutes = {
    /** Without parameters, the screen offers the file picker. */
    FileTranslator: { text: string; title: string } | undefined;
};

export const FILE_TRANSLATOR_SCREENS: ScreenLoaders<FileTranslatorRoutes> = {
    FileTranslator: () => require("@/screens/translate/FileTranslatorScreen").default,
};
