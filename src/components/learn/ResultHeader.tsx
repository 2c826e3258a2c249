import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";

import AppText from "@/components/ui/AppText";
import { useAnnouncement } from "@/hooks/use-announcement";

type ResultHeaderProps = {
    graphic: ReactNode;
    /** Announced before `title`, in place of `graphic`. */
    spokenGraphic?: string;
    title: string;
    message?: string;
};

/** The top of a result screen: a graphic that zooms in, over a heading. A screen reader announces it. */
export default function ResultHeader({ graphic, spokenGraphic, title, message }: ResultHeaderProps): ReactNode {
    useAnnouncement([spokenGraphic, title, message].filter(Boolean).join("\n"));

    return (
        <View className="items-center pt-2">
            <Animated.View entering={ZoomIn.delay(100)}>{graphic}</Animated.View>
            <AppText role="heading" variant="headwordMedium" className="mt-3 text-center">
                {title}
            </AppText>
            {message !== undefined && (
                <AppText variant="detail" color="muted" className="mt-0.5 text-center">
                    {message}
                </AppText>
            )}
        </View>
    );
}
