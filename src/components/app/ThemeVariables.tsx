import { vars } from "nativewind";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/context/theme-context";
import { COLOR_TOKENS } from "@/styles/color-tokens";

type ThemeVariablesProps = { children: ReactNode };

/** The root view of a window: defines the variables behind color classes such as `bg-card`. */
export default function ThemeVariables({ children }: ThemeVariablesProps): ReactNode {
    const { colors } = useTheme();
    const variables = Object.fromEntries(COLOR_TOKENS.map((token) => [`--color-${token}`, colors[token]]));

    return (
        <View className="flex-1" style={vars(variables)}>
            {children}
        </View>
    );
}
