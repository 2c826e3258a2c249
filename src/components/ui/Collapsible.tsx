import { type ReactNode, useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

type CollapsibleProps = { isCollapsed: boolean; children: ReactNode };

/** Slides `children` up and out of the layout while `isCollapsed`. */
export default function Collapsible({ isCollapsed, children }: CollapsibleProps): ReactNode {
    const [height, setHeight] = useState(0);
    const progress = useDerivedValue(() => withTiming(isCollapsed ? 1 : 0, { duration: 200 }));
    const animatedStyle = useAnimatedStyle(() => ({ marginTop: -height * progress.get() }));

    return (
        <View className="overflow-hidden" aria-hidden={isCollapsed}>
            <Animated.View style={animatedStyle} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
                {children}
            </Animated.View>
        </View>
    );
}
