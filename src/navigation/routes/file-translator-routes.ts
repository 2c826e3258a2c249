import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type FileTranslatorRoutes = {
    /** Without parameters, the screen opens the file picker. */
    FileTranslator: { text: string; title: string } | undefined;
    PasteText: undefined;
};

export const FILE_TRANSLATOR_SCREENS: ScreenLoaders<FileTranslatorRoutes> = {
    FileTranslator: () => require("@/screens/translate/FileTranslatorScreen").default,
    PasteText: () => require("@/screens/translate/PasteTextScreen").default,
};
