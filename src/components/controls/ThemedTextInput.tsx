import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useTheme } from "@/context/theme-context";

export type ThemedTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A text input with the theme's font and colors. Its owner draws the border and the focus state. */
export default function ThemedTextInput(props: ThemedTextInputProps): ReactNode {
    const { colors, typography } = useTheme();
    const { fontFamily, fontSize } = typography.input;

    return (
        <TextInput
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            style={{ fontFamily, fontSize, color: colors.foreground, outlineStyle: "solid", outlineWidth: 0 }}
            {...props}
        />
    );
}
