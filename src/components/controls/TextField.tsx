import { type ReactNode, useState } from "react";
import { View } from "react-native";

import ThemedTextInput, { type ThemedTextInputProps } from "@/components/controls/ThemedTextInput";
import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import { useAnnouncement } from "@/hooks/use-announcement";

type TextFieldProps = Omit<ThemedTextInputProps, "onFocus" | "onBlur"> & {
    label: string;
    hint?: string;
    error?: string;
    /** A control beside the input, such as its submit button. */
    accessory?: ReactNode;
};

/** A labelled form field with its hint or error underneath. */
export default function TextField({
    label,
    hint,
    error,
    accessory,
    className = "",
    ...inputProps
}: TextFieldProps): ReactNode {
    const [isFocused, setIsFocused] = useState(false);
    const validBorderClassName = isFocused ? "border-accent" : "border-border";
    const borderClassName = error === undefined ? validBorderClassName : "border-error";
    // The focus stays in the input, so a screen reader would not reach `error`.
    useAnnouncement(error);

    return (
        <Section title={label} footnote={error === undefined ? hint : undefined}>
            <View className="gap-1.5">
                <View className="flex-row gap-2">
                    <ThemedTextInput
                        aria-label={label}
                        accessibilityHint={error ?? hint}
                        textAlignVertical={inputProps.multiline ? "top" : "center"}
                        onFocus={() => setIsFocused(true)}
                        onBlur={() => setIsFocused(false)}
                        className={`min-w-0 flex-1 rounded-card border bg-card px-3.5 py-3 ${inputProps.multiline ? "min-h-24" : "min-h-12"} ${borderClassName} ${className}`}
                        {...inputProps}
                    />
                    {accessory}
                </View>
                {error !== undefined && (
                    <AppText role="alert" variant="detail" color="error">
                        {error}
                    </AppText>
                )}
            </View>
        </Section>
    );
}
