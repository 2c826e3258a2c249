import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import SectionLabel from "@/components/ui/SectionLabel";

type SectionProps = { title?: string; footnote?: string; children: ReactNode };

/** A group of content with an optional label above and an explanation below. */
export default function Section({ title, footnote, children }: SectionProps): ReactNode {
    return (
        <View className="gap-2">
            {title !== undefined && <SectionLabel>{title}</SectionLabel>}
            {children}
            {footnote !== undefined && (
                <AppText variant="caption" color="muted">
                    {footnote}
                </AppText>
            )}
        </View>
    );
}
