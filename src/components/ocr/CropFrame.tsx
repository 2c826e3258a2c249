import type { ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import CropHandle from "@/components/ocr/CropHandle";
import { CORNERS, toViewFrame } from "@/domain/ocr/crop-box";
import { type CropState, useCropGesture } from "@/hooks/ocr/use-crop-gesture";

/** The draggable crop rectangle, with the rest of the image dimmed. */
export default function CropFrame(crop: CropState): ReactNode {
    const { box, imageSize, scale } = crop;
    const pan = useCropGesture(crop, null);
    const frameStyle = useAnimatedStyle(() => toViewFrame(box.get(), scale));
    // The mask is a border around the frame, wide enough to reach every edge of the image.
    const maskWidth = Math.ceil(Math.max(imageSize.width, imageSize.height) * scale);

    return (
        <>
            <View className="absolute inset-0 overflow-hidden">
                <Animated.View style={[{ position: "absolute", pointerEvents: "none" }, frameStyle]}>
                    <View className="flex-1 border-black/50" style={{ margin: -maskWidth, borderWidth: maskWidth }} />
                </Animated.View>
            </View>
            <GestureDetector gesture={pan}>
                <Animated.View testID="crop-frame" style={[{ position: "absolute" }, frameStyle]}>
                    <View className="flex-1 border-2 border-accent" />
                </Animated.View>
            </GestureDetector>
            {CORNERS.map((corner) => (
                <CropHandle key={corner} crop={crop} corner={corner} />
            ))}
        </>
    );
}
