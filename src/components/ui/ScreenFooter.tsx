import type { ReactNode } from "react";
import { View } from "react-native";

type ScreenFooterProps = { children: ReactNode };

/** Holds a screen's main buttons below its scrolling body. */
export default function ScreenFooter({ children }: ScreenFooterProps): ReactNode {
    return <View className="gap-2.5 px-4 pb-4 pt-2">{children}</View>;
}
