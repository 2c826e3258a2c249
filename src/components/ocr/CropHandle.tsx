import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type AccessibilityActionEvent, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { type Corner, getInwardDirection, moveCorner, toViewFrame } from "@/domain/ocr/crop-box";
import { type CropState, useCropGesture } from "@/hooks/ocr/use-crop-gesture";

const HANDLE_SIZE = 48;
/** The share of the image by which one accessibility action moves a corner. */
const STEP_RATIO = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

type CropHandleProps = { crop: CropState; corner: Corner };

/** One draggable corner of the crop. A screen reader moves it outward and inward in steps. */
export default function CropHandle({ crop, corner }: CropHandleProps): ReactNode {
    const { t } = useTranslation("ocr");
    const { box, imageSize, scale } = crop;
    const pan = useCropGesture(crop, corner);
    const direction = getInwardDirection(corner);
    const positionStyle = useAnimatedStyle(() => {
        const { left, top, width, height } = toViewFrame(box.get(), scale);
        return {
            left: (direction.x > 0 ? left : left + width) - HANDLE_SIZE / 2,
            top: (direction.y > 0 ? top : top + height) - HANDLE_SIZE / 2,
        };
    });

    function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
        const ratio = nativeEvent.actionName === "decrement" ? STEP_RATIO : -STEP_RATIO;
        const delta = { x: direction.x * ratio * imageSize.width, y: direction.y * ratio * imageSize.height };
        box.set(moveCorner(box.get(), corner, delta, imageSize));
    }

    return (
        <GestureDetector gesture={pan}>
            <Animated.View style={[{ position: "absolute", width: HANDLE_SIZE, height: HANDLE_SIZE }, positionStyle]}>
                <View
                    accessible
                    role="slider"
                    aria-label={t(`crop.corners.${corner}`)}
                    accessibilityActions={ACCESSIBILITY_ACTIONS}
                    onAccessibilityAction={handleAccessibilityAction}
                    className="flex-1 items-center justify-center"
                >
                    <View className="h-6 w-6 rounded-full border-[3px] border-on-accent bg-accent" />
                </View>
            </Animated.View>
        </GestureDetector>
    );
}
