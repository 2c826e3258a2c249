import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import AppText from "@/components/ui/AppText";

type GameResultHeaderProps = { graphic: ReactNode; title: string; message?: string };

/** The top of a game's result screen: a graphic that zooms in, over the verdict. */
export default function GameResultHeader({ graphic, title, message }: GameResultHeaderProps): ReactNode {
    return (
        <View className="items-center pt-2">
            <Animated.View entering={ZoomIn.delay(100)}>{graphic}</Animated.View>
            <AppText role="heading" variant="headwordLarge" className="mt-2 text-center">
                {title}
            </AppText>
            {message !== undefined && (
                <AppText color="muted" className="text-center">
                    {message}
                </AppText>
            )}
        </View>
    );
}
