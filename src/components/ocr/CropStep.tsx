import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSharedValue } from "react-native-reanimated";

import TextButton from "@/components/controls/TextButton";
import CropFrame from "@/components/ocr/CropFrame";
import ScaledImage from "@/components/ocr/ScaledImage";
import StepFooter from "@/components/ocr/StepFooter";
import AppText from "@/components/ui/AppText";
import Banner from "@/components/ui/Banner";
import { createFullBox } from "@/domain/ocr/crop-box";
import { useFitScale } from "@/hooks/ocr/use-fit-scale";
import type { Box } from "@/models/geometry";
import type { ImageFile } from "@/models/recognized-text";

/** Keeps the corner handles out of the screen edges, where a drag is Android's back gesture. */
const IMAGE_PADDING = 36;

type CropStepProps = {
    image: ImageFile;
    initialBox: Box;
    isBusy: boolean;
    hasFailed: boolean;
    onConfirm: (box: Box) => void;
    onRetake: () => void;
};

/** Lets the user frame the part of `image` that is recognized. */
export default function CropStep({
    image,
    initialBox,
    isBusy,
    hasFailed,
    onConfirm,
    onRetake,
}: CropStepProps): ReactNode {
    const { t } = useTranslation("ocr");
    const box = useSharedValue(initialBox);
    const { scale, handleLayout } = useFitScale(image, IMAGE_PADDING);

    return (
        <>
            <View className="flex-row items-center gap-3 px-4 py-1">
                <AppText variant="detail" color="muted" className="flex-1 py-1">
                    {t("crop.hint")}
                </AppText>
                <TextButton
                    label={t("crop.reset")}
                    onPress={() => box.set(createFullBox(image))}
                    className="items-end"
                />
            </View>
            <View onLayout={handleLayout} className="flex-1 items-center justify-center overflow-hidden bg-card">
                <ScaledImage image={image} scale={scale}>
                    <CropFrame box={box} imageSize={{ width: image.width, height: image.height }} scale={scale} />
                </ScaledImage>
            </View>
            {hasFailed && (
                <View className="px-4 pt-3">
                    <Banner tone="error" message={t("crop.failed")} />
                </View>
            )}
            <StepFooter
                label={t("crop.confirm")}
                isBusy={isBusy}
                onPress={() => onConfirm(box.get())}
                onRetake={onRetake}
            />
        </>
    );
}
