import { colord } from "colord";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import ScaledImage from "@/components/ocr/ScaledImage";
import { useTheme } from "@/context/theme-context";
import { toViewFrame } from "@/domain/ocr/crop-box";
import type { TextRegion } from "@/domain/ocr/text-regions";
import { useFitScale } from "@/hooks/ocr/use-fit-scale";
import type { ImageFile } from "@/models/recognized-text";

const IMAGE_PADDING = 12;
const ZOOM_FACTOR = 2.5;
/** Lets the last line of a zoomed image scroll clear of the zoom button. */
const ZOOM_BUTTON_CLEARANCE = 72;
const REGION_HIT_SLOP = 4;
const REGION_OPACITY = 0.14;

type RegionMapProps = { image: ImageFile; regions: TextRegion[]; onSelect: (region: TextRegion) => void };

/** An image with a button over each region. Zooming makes small print large enough to tap. */
export default function RegionMap({ image, regions, onSelect }: RegionMapProps): ReactNode {
    const { t } = useTranslation("ocr");
    const backgroundColor = colord(useTheme().colors.accent).alpha(REGION_OPACITY).toRgbString();
    const [isZoomed, setIsZoomed] = useState(false);
    const { scale: fitScale, handleLayout } = useFitScale(image, IMAGE_PADDING);
    const scale = isZoomed ? fitScale * ZOOM_FACTOR : fitScale;
    const paddingBottom = isZoomed ? ZOOM_BUTTON_CLEARANCE : IMAGE_PADDING;

    return (
        <View testID="text-regions" onLayout={handleLayout} className="flex-1 bg-card">
            <ScrollView contentContainerClassName="grow">
                <ScrollView horizontal contentContainerClassName="grow items-center justify-center">
                    <View style={{ padding: IMAGE_PADDING, paddingBottom }}>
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
            <IconButton
                icon={isZoomed ? "contract-outline" : "expand-outline"}
                color="foreground"
                label={t(isZoomed ? "result.zoomOut" : "result.zoomIn")}
                onPress={() => setIsZoomed(!isZoomed)}
                className="absolute bottom-3 right-4 border border-border bg-background"
            />
        </View>
    );
}
