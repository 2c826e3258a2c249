import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import type { TextToken } from "@/styles/color-tokens";

type BadgeProps = { label: string; color?: TextToken };

/** A small outlined tag, such as a language or a level. */
export default function Badge({ label, color = "muted" }: BadgeProps): ReactNode {
    return (
        <View className="rounded-md border border-border px-1.5 py-px">
            <AppText variant="label" color={color}>
                {label}
            </AppText>
        </View>
    );
}
