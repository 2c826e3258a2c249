import type { ReactNode, Ref } from "react";
import { ScrollView } from "react-native";

type ScreenScrollViewProps = { children: ReactNode; ref?: Ref<ScrollView> };

/** The scrolling body of a screen, with the standard gutter and the gap between sections. */
export default function ScreenScrollView({ children, ref }: ScreenScrollViewProps): ReactNode {
    return (
        <ScrollView ref={ref} contentContainerClassName="grow gap-6 p-4" keyboardShouldPersistTaps="handled">
            {children}
        </ScrollView>
    );
}
