import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";

import type { Box } from "@/models/geometry";
import type { ImageFile, RecognizedBlock } from "@/models/recognized-text";
import type { CameraPreviewProps } from "@/services/camera";
import { toPixelBox } from "@/services/pixel-box";

import type { FakeServices } from "../fakes/create-fake-services";
import { cropBlocks, layOutText, SAMPLE_FONT_SIZE, SAMPLE_PAGE_SIZE, SAMPLE_TEXT } from "../fakes/sample-page";

const PAGE_BOX: Box = { x: 0, y: 0, ...SAMPLE_PAGE_SIZE };

function createContext(width: number, height: number): CanvasRenderingContext2D {
    const context = Object.assign(document.createElement("canvas"), { width, height }).getContext("2d");
    if (!context) {
        throw new Error("The browser provides no 2d canvas context");
    }
    context.font = `${SAMPLE_FONT_SIZE}px Georgia, "Times New Roman", serif`;
    context.textBaseline = "middle";
    return context;
}

function drawPage(blocks: RecognizedBlock[], { x, y, width, height }: Box): ImageFile {
    const context = createContext(width, height);
    context.translate(-x, -y);

    const gradient = context.createLinearGradient(0, 0, PAGE_BOX.width, 0);
    gradient.addColorStop(0, "#b9ad94");
    gradient.addColorStop(0.1, "#f4eddc");
    gradient.addColorStop(1, "#e9e0ca");
    context.fillStyle = gradient;
    context.fillRect(0, 0, PAGE_BOX.width, PAGE_BOX.height);

    context.fillStyle = "#2a2520";
    for (const { text, box } of blocks.flatMap(({ lines }) => lines).flatMap(({ words }) => words)) {
        context.fillText(text, box.x, box.y + box.height / 2);
    }
    return { uri: context.canvas.toDataURL("image/jpeg"), width, height };
}

/** Makes the fake camera show a drawn page, and the fake recognizer report the words inside each crop of it. */
export function connectBrowserCamera({ camera, ocr }: FakeServices): void {
    const measuringContext = createContext(1, 1);
    const blocks = layOutText(SAMPLE_TEXT, (text) => measuringContext.measureText(text).width);
    const page = drawPage(blocks, PAGE_BOX);
    const pageBoxesByUri = new Map<string, Box>();
    const getPageBox = ({ uri }: ImageFile): Box => pageBoxesByUri.get(uri) ?? PAGE_BOX;

    const { Preview: FakePreview } = camera;
    camera.photo = page;
    camera.galleryImage = page;
    camera.Preview = function Preview(props: CameraPreviewProps): ReactElement {
        return (
            <>
                <Image source={{ uri: page.uri }} style={StyleSheet.absoluteFill} />
                <FakePreview {...props} />
            </>
        );
    };
    camera.cropImage = async (image, box) => {
        const origin = getPageBox(image);
        const cropBox = toPixelBox(box, image);
        const pageBox = { ...cropBox, x: origin.x + cropBox.x, y: origin.y + cropBox.y };
        const croppedImage = drawPage(blocks, pageBox);
        camera.cropBoxes.push(cropBox);
        pageBoxesByUri.set(croppedImage.uri, pageBox);
        return croppedImage;
    };

    const { recognizeText } = ocr;
    ocr.blocks = blocks;
    ocr.recognizeText = async (image) => cropBlocks(await recognizeText(image), getPageBox(image));
}
