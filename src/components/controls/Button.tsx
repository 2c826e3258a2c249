import type { ReactNode } from "react";
import { ActivityIndicator, Pressable } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";

const VARIANTS = {
    primary: { surfaceClassName: "border-accent bg-accent", color: "on-accent" },
    secondary: { surfaceClassName: "border-border bg-background", color: "foreground" },
    destructive: { surfaceClassName: "border-error bg-error-soft", color: "error" },
    inverse: { surfaceClassName: "border-on-accent bg-on-accent", color: "accent" },
    text: { surfaceClassName: "border-transparent", color: "accent" },
} as const;

export type ButtonProps = {
    label: string;
    onPress: () => void;
    variant?: keyof typeof VARIANTS;
    icon?: IconName;
    isDisabled?: boolean;
    isBusy?: boolean;
    className?: string;
};

/** A labelled button, 48 dp high. `inverse` is for accent surfaces. */
export default function Button({
    label,
    onPress,
    variant = "primary",
    icon,
    isDisabled = false,
    isBusy = false,
    className = "",
}: ButtonProps): ReactNode {
    const { colors } = useTheme();
    const { surfaceClassName, color } = VARIANTS[variant];

    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-busy={isBusy}
            disabled={isDisabled || isBusy}
            onPress={() => onPress()}
            className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button border px-4 py-2 active:opacity-70 ${surfaceClassName} ${isDisabled ? "opacity-40" : ""} ${className}`}
        >
            {isBusy && <ActivityIndicator color={colors[color]} />}
            {icon && !isBusy && <Icon name={icon} color={color} />}
            <AppText variant="button" color={color} className="shrink text-center">
                {label}
            </AppText>
        </Pressable>
    );
}
