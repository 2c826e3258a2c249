import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";

type ChipProps = {
    label: string;
    onPress: () => void;
    role?: "button" | "link" | "tab" | "radio" | "checkbox";
    isSelected?: boolean;
    trailingIcon?: IconName;
    onLayout?: PressableProps["onLayout"];
};

/** A 32 dp pill inside a 48 dp touch target, filled when selected. */
export default function Chip({
    label,
    onPress,
    role = "button",
    isSelected = false,
    trailingIcon,
    onLayout,
}: ChipProps): ReactNode {
    const color = isSelected ? "on-accent" : "muted";

    return (
        <Pressable
            role={role}
            aria-label={label}
            aria-selected={role === "tab" ? isSelected : undefined}
            aria-checked={role === "radio" || role === "checkbox" ? isSelected : undefined}
            onPress={() => onPress()}
            onLayout={onLayout}
            className="min-h-12 min-w-12 max-w-full justify-center py-1 active:opacity-60"
        >
            <View
                className={`min-h-8 flex-row items-center justify-center gap-1 rounded-full border px-3.5 py-1 ${isSelected ? "border-accent bg-accent" : "border-border bg-background"}`}
            >
                <AppText variant="chip" color={color} className="shrink">
                    {label}
                </AppText>
                {trailingIcon && <Icon name={trailingIcon} color={color} size={14} />}
            </View>
        </Pressable>
    );
}
