import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

const THUMB_TRAVEL = 18;

type SwitchTrackProps = { value: boolean };

/** The track and thumb of a switch. Its owner is the control. */
export default function SwitchTrack({ value }: SwitchTrackProps): ReactNode {
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }));

    return (
        <View className={`w-11 items-start rounded-full p-[3px] ${value ? "bg-accent" : "bg-muted"}`}>
            <Animated.View style={thumbStyle}>
                <View className="h-5 w-5 rounded-full bg-background" />
            </Animated.View>
        </View>
    );
}
