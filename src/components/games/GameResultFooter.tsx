import type { ReactNode } from "react";
import { View } from "react-native";

import Button from "@/components/controls/Button";
import ScreenFooter from "@/components/ui/ScreenFooter";

type FooterAction = { label: string; onPress: () => void };
type GameResultFooterProps = { primaryAction: FooterAction; secondaryAction: FooterAction };

/** The two buttons under a game's result, side by side while their labels fit. */
export default function GameResultFooter({ primaryAction, secondaryAction }: GameResultFooterProps): ReactNode {
    return (
        <ScreenFooter>
            <View className="flex-row flex-wrap gap-2.5">
                <Button variant="secondary" className="grow" {...secondaryAction} />
                <Button className="grow" {...primaryAction} />
            </View>
        </ScreenFooter>
    );
}
