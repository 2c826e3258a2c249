import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";

import { useTheme } from "@/context/theme-context";
import type { ColorToken } from "@/styles/color-tokens";

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorToken };

/** A decorative icon, hidden from screen readers. */
export default function Icon({ name, size = 20, color = "muted" }: IconProps): ReactNode {
    const { colors } = useTheme();
    return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
