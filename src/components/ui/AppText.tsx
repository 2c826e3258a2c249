import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

import { useTheme } from "@/context/theme-context";
import type { ColorToken } from "@/styles/color-tokens";
import type { TextVariant } from "@/styles/typography";

type AppTextProps = TextProps & { variant?: TextVariant; color?: ColorToken };

/** Text in one of the theme's variants and colors. Use `className` for layout only. */
export default function AppText({ variant = "body", color = "foreground", style, ...props }: AppTextProps): ReactNode {
    const { colors, typography } = useTheme();
    return <Text style={[typography[variant], { color: colors[color] }, style]} {...props} />;
}
