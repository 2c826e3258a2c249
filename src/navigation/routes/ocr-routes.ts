import type { ScreenLoaders } from "@/navigation/screen-loaders";

export type OcrRoutes = {
    Ocr: undefined;
};

export const OCR_SCREENS: ScreenLoaders<OcrRoutes> = {
    Ocr: () => require("@/screens/translate/OcrScreen").default,
};
