import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import RegionOutline from "@/components/ocr/RegionOutline";
import ScaledImage from "@/components/ocr/ScaledImage";
import { findNearestBoxIndex } from "@/domain/ocr/nearest-box";
import { createPressGesture } from "@/hooks/create-press-gesture";
import { useFitScale } from "@/hooks/ocr/use-fit-scale";
import type { Box, Point } from "@/models/geometry";
import type { ImageFile } from "@/models/recognized-text";

const IMAGE_PADDING = 8;
const ZOOM_FACTOR = 2.5;
const MAX_TAP_DISTANCE = 12;

type RegionMapProps = {
    image: ImageFile;
    boxes: Box[];
    selectedIndex: number | undefined;
    isZoomed: boolean;
    onSelect: (index: number) => void;
};

/** An image with its regions outlined. Print is smaller than a finger, so a tap anywhere selects the nearest region. */
export default function RegionMap({ image, boxes, selectedIndex, isZoomed, onSelect }: RegionMapProps): ReactNode {
    const { t } = useTranslation("ocr");
    const { scale: fitScale, handleLayout } = useFitScale(image, IMAGE_PADDING);
    const [pressedIndex, setPressedIndex] = useState<number>();
    const scale = isZoomed ? fitScale * ZOOM_FACTOR : fitScale;
    const highlightedIndex = pressedIndex ?? selectedIndex;

    function findTappedIndex({ x, y }: Point): number | undefined {
        return findNearestBoxIndex(boxes, { x: (x - IMAGE_PADDING) / scale, y: (y - IMAGE_PADDING) / scale });
    }

    const tap = createPressGesture()
        .maxDistance(MAX_TAP_DISTANCE)
        .onBegin((point) => setPressedIndex(findTappedIndex(point)))
        .onStart((point) => {
            const index = findTappedIndex(point);
            if (index !== undefined) {
                onSelect(index);
            }
        })
        .onFinalize(() => setPressedIndex(undefined));

    return (
        <View onLayout={handleLayout} className="flex-1 bg-card">
            <ScrollView contentContainerClassName="grow">
                <ScrollView horizontal contentContainerClassName="grow items-center justify-center">
                    <GestureDetector gesture={tap} touchAction="manipulation">
                        <View accessible role="img" aria-label={t("result.photo")} style={{ padding: IMAGE_PADDING }}>
                            <ScaledImage image={image} scale={scale}>
                                {boxes.map((box, index) => (
                                    <RegionOutline
                                        key={index}
                                        box={box}
                                        scale={scale}
                                        isHighlighted={index === highlightedIndex}
                                    />
                                ))}
                            </ScaledImage>
                        </View>
                    </GestureDetector>
                </ScrollView>
            </ScrollView>
        </View>
    );
}
