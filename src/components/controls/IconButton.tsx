import type { ReactNode } from "react";
import { Pressable } from "react-native";

import Icon, { type IconName } from "@/components/ui/Icon";
import type { ColorToken } from "@/styles/color-tokens";

type IconButtonProps = {
    icon: IconName;
    label: string;
    onPress: () => void;
    color?: ColorToken;
    size?: number;
    isDisabled?: boolean;
    className?: string;
};

/** An icon with a 48 dp round target. `label` is read by screen readers. */
export default function IconButton({
    icon,
    label,
    onPress,
    color = "muted",
    size = 22,
    isDisabled = false,
    className = "",
}: IconButtonProps): ReactNode {
    return (
        <Pressable
            role="button"
            aria-label={label}
            disabled={isDisabled}
            onPress={() => onPress()}
            className={`h-12 w-12 items-center justify-center rounded-full active:bg-border ${isDisabled ? "opacity-40" : ""} ${className}`}
        >
            <Icon name={icon} color={color} size={size} />
        </Pressable>
    );
}
