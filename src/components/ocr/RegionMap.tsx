import { colord } from "colord";
import type { ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";

import ScaledImage from "@/components/ocr/ScaledImage";
import { useTheme } from "@/context/theme-context";
import { toViewFrame } from "@/domain/ocr/crop-box";
import type { TextRegion } from "@/domain/ocr/text-regions";
import { useFitScale } from "@/hooks/ocr/use-fit-scale";
import type { ImageFile } from "@/models/recognized-text";

const IMAGE_PADDING = 12;
const ZOOM_FACTOR = 2.5;
const REGION_HIT_SLOP = 4;
const REGION_OPACITY = 0.14;

type RegionMapProps = {
    image: ImageFile;
    regions: TextRegion[];
    isZoomed: boolean;
    onSelect: (region: TextRegion) => void;
};

/** An image with a button over each region. Zooming makes small print large enough to tap. */
export default function RegionMap({ image, regions, isZoomed, onSelect }: RegionMapProps): ReactNode {
    const backgroundColor = colord(useTheme().colors.accent).alpha(REGION_OPACITY).toRgbString();
    const { scale: fitScale, handleLayout } = useFitScale(image, IMAGE_PADDING);
    const scale = isZoomed ? fitScale * ZOOM_FACTOR : fitScale;

    return (
        <View testID="text-regions" onLayout={handleLayout} className="flex-1 bg-card">
            <ScrollView contentContainerClassName="grow">
                <ScrollView horizontal contentContainerClassName="grow items-center justify-center">
                    <View style={{ padding: IMAGE_PADDING }}>
                        <ScaledImage image={image} scale={scale}>
                            {regions.map((region, index) => (
                                <Pressable
                                    key={index}
                                    role="button"
                                    aria-label={region.text}
                                    hitSlop={REGION_HIT_SLOP}
                                    onPress={() => onSelect(region)}
                                    className="absolute active:opacity-40"
                                    style={toViewFrame(region.box, scale)}
                                >
                                    <View
                                        className="absolute -inset-px rounded border border-accent"
                                        style={{ backgroundColor }}
                                    />
                                </Pressable>
                            ))}
                        </ScaledImage>
                    </View>
                </ScrollView>
            </ScrollView>
        </View>
    );
}
