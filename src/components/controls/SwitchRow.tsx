import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import PressableRow, { type RowContent } from "@/components/controls/PressableRow";

const THUMB_TRAVEL = 18;

type SwitchRowProps = RowContent & { value: boolean; onChange: (value: boolean) => void };

/** A row that is a switch as a whole, so that it has one large target and one screen-reader stop. */
export default function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }));

    return (
        <PressableRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...content}>
            <View className={`w-11 items-start rounded-full p-[3px] ${value ? "bg-accent" : "bg-muted"}`}>
                <Animated.View style={thumbStyle}>
                    <View className="h-5 w-5 rounded-full bg-background" />
                </Animated.View>
            </View>
        </PressableRow>
    );
}
