import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import ScreenHeader, { type ScreenHeaderProps } from "@/components/ui/ScreenHeader";

type ScreenProps = ScreenHeaderProps & { children: ReactNode };

/** A screen's background, header and safe-area padding. */
export default function Screen({ children, ...headerProps }: ScreenProps): ReactNode {
    const insets = useSafeAreaInsets();
    // The tab bar already covers the bottom inset.
    const paddingBottom = headerProps.kind === "tab" ? 0 : insets.bottom;

    return (
        <View
            className="flex-1 bg-background"
            style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right, paddingBottom }}
        >
            <ScreenHeader {...headerProps} />
            {children}
        </View>
    );
}
