import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import AppText from "@/components/ui/AppText";

type ResultHeaderProps = { graphic: ReactNode; title: string; message?: string };

/** The top of a result screen: a graphic that zooms in, over a heading. */
export default function ResultHeader({ graphic, title, message }: ResultHeaderProps): ReactNode {
    return (
        <View className="items-center pt-2">
            <Animated.View entering={ZoomIn.delay(100)}>{graphic}</Animated.View>
            <AppText role="heading" variant="headwordMedium" className="mt-3 text-center">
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
