import type { ImageFile, RecognizedBlock } from "@/models/recognized-text";
import type { Ocr } from "@/services/ocr";

import { layOutText, SAMPLE_TEXT } from "./sample-page";
import { simulateFailure } from "./simulate-failure";

export type FakeOcr = Ocr & {
    /** The result for every image. Build one with `layOutText`; an empty array means no text. */
    blocks: RecognizedBlock[];
    shouldFail: boolean;
    receivedImages: ImageFile[];
};

/** Creates a recognizer that reports the sample page. */
export function createFakeOcr(): FakeOcr {
    const fake: FakeOcr = {
        blocks: layOutText(SAMPLE_TEXT),
        shouldFail: false,
        receivedImages: [],
        async recognizeText(image) {
            fake.receivedImages.push(image);
            simulateFailure(fake.shouldFail, "ocr.recognizeText");
            return fake.blocks;
        },
    };
    return fake;
}
