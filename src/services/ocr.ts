import { requireNativeModule } from "expo";

import type { ImageFile, RecognizedBlock } from "@/models/recognized-text";

export type Ocr = {
    /** Resolves to no blocks when `image` holds no text. Boxes are in the pixels of `image`. */
    recognizeText(image: ImageFile): Promise<RecognizedBlock[]>;
};

type TextRecognitionModule = { recognizeText(imageUri: string): Promise<RecognizedBlock[]> };

/** Creates the service of modules/text-recognition, which runs on the device. */
export function createOcr(): Ocr {
    const nativeModule = requireNativeModule<TextRecognitionModule>("TextRecognition");
    return { recognizeText: (image) => nativeModule.recognizeText(image.uri) };
}
