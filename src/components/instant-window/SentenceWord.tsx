import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/context/theme-context";
import type { TextSegment } from "@/domain/reading/text-segments";

export const LINE_GAP = 8;
const HALF_SPACE_EM = 0.15;
const HIGHLIGHT_RADIUS = 6;

type SentenceWordProps = Omit<TextSegment, "token"> & {
    offset: number;
    isSelected: boolean;
    isHighlightStart: boolean;
    isHighlightEnd: boolean;
    onSelect: (offset: number) => void;
    onLayout?: PressableProps["onLayout"];
};

/** One tappable word. Padding stands in for spaces, so that the words of a phrase share one highlight. */
export default function SentenceWord({
    prefix,
    spelling,
    suffix,
    offset,
    isSelected,
    isHighlightStart,
    isHighlightEnd,
    onSelect,
    onLayout,
}: SentenceWordProps): ReactNode {
    const { colors, typography } = useTheme();
    const padding = typography.body.fontSize * HALF_SPACE_EM;
    const punctuationMargin = isSelected ? 0 : -padding;
    const leftRadius = isHighlightStart ? HIGHLIGHT_RADIUS : 0;
    const rightRadius = isHighlightEnd ? HIGHLIGHT_RADIUS : 0;

    return (
        <Pressable
            role="button"
            aria-label={spelling}
            aria-selected={isSelected}
            onPress={() => onSelect(offset)}
            onLayout={onLayout}
            className="max-w-full flex-row flex-wrap active:opacity-50"
            style={{ paddingVertical: LINE_GAP / 2 }}
        >
            {prefix !== "" && (
                <AppText style={{ marginLeft: padding, marginRight: punctuationMargin }}>{prefix}</AppText>
            )}
            <AppText
                variant={isSelected ? "bodyStrong" : "body"}
                color={isSelected ? "accent" : "foreground"}
                style={{
                    paddingHorizontal: padding,
                    backgroundColor: isSelected ? colors["accent-soft"] : undefined,
                    borderTopLeftRadius: leftRadius,
                    borderBottomLeftRadius: leftRadius,
                    borderTopRightRadius: rightRadius,
                    borderBottomRightRadius: rightRadius,
                }}
            >
                {spelling}
            </AppText>
            {suffix !== "" && (
                <AppText style={{ marginLeft: punctuationMargin, marginRight: padding }}>{suffix}</AppText>
            )}
        </Pressable>
    );
}
