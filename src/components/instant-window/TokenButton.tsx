import type { ReactNode } from "react";
import { Pressable, type PressableProps, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { MIN_TARGET_SIZE } from "@/styles/layout";

const VERTICAL_PADDING = 4;

/** `label` is the accessible name, which may omit the punctuation of `text`. */
export type Token = { text: string; label: string };

type TokenButtonProps = Token & {
    index: number;
    /** The line height of body text, with the system font scale applied. */
    lineHeight: number;
    isSelected: boolean;
    onSelect: (index: number) => void;
    onLayout?: PressableProps["onLayout"];
};

/** Returns the height of a button with one line of text. */
export function getTokenHeight(lineHeight: number): number {
    return Math.max(MIN_TARGET_SIZE, lineHeight + 2 * VERTICAL_PADDING);
}

/** A word, line or block as a tile inside a 48 dp target. Selection keeps its width, so that the rows do not reflow. */
export default function TokenButton({
    text,
    label,
    index,
    lineHeight,
    isSelected,
    onSelect,
    onLayout,
}: TokenButtonProps): ReactNode {
    const textPadding = (getTokenHeight(lineHeight) - lineHeight) / 2 - VERTICAL_PADDING;

    return (
        <Pressable
            role="button"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            onLayout={onLayout}
            className="min-w-12 max-w-full justify-center px-0.5 active:opacity-50"
            style={{ minHeight: MIN_TARGET_SIZE, paddingVertical: VERTICAL_PADDING }}
        >
            <View
                style={{ paddingVertical: textPadding }}
                className={`items-center rounded-lg px-1.5 ${isSelected ? "bg-accent" : "bg-card"}`}
            >
                <AppText color={isSelected ? "on-accent" : "foreground"} className="max-w-full">
                    {text}
                </AppText>
            </View>
        </Pressable>
    );
}
