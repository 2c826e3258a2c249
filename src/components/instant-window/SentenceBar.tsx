import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import SentenceWord, { LINE_GAP } from "@/components/instant-window/SentenceWord";
import { useTheme } from "@/context/theme-context";
import { listTextSegments } from "@/domain/reading/text-segments";
import type { WordContext } from "@/storage/reading/instant-lookup-storage";

const MAX_HEIGHT_RATIO = 0.16;
/** Each word is several views, so a long text is mounted in batches as it scrolls. */
const WORD_BATCH_SIZE = 80;

type SentenceBarProps = { context: WordContext; onSelect: (offset: number) => void; onSearch: () => void };

/** Running text as tappable words, with the selected word or phrase highlighted, beside the search button. */
export default function SentenceBar({ context, onSelect, onSearch }: SentenceBarProps): ReactNode {
    const { t } = useTranslation("reading");
    const { text, tokens, selectedToken } = context;
    const { height, fontScale } = useWindowDimensions();
    const lineHeight = useTheme().typography.body.lineHeight * fontScale + LINE_GAP;
    // Half a line shows that the text scrolls.
    const maxHeight = (Math.max(1, Math.floor((height * MAX_HEIGHT_RATIO) / lineHeight)) + 0.5) * lineHeight;
    const scrollRef = useRef<ScrollView>(null);
    const [initialOffset] = useState(selectedToken.start);
    const [mountedWordCount, setMountedWordCount] = useState(WORD_BATCH_SIZE);
    const segments = listTextSegments(text, tokens).slice(0, mountedWordCount);
    const isSelected = (index: number): boolean => tokens[index]?.headIndex === selectedToken.headIndex;

    function handleInitialWordLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        if (selectedToken.start === initialOffset && layout.y + layout.height > maxHeight) {
            scrollRef.current?.scrollTo({ y: layout.y - layout.height, animated: false });
        }
    }

    function mountWordsNearEnd(remainingHeight: number): void {
        if (remainingHeight < 2 * maxHeight && mountedWordCount < tokens.length) {
            setMountedWordCount(mountedWordCount + WORD_BATCH_SIZE);
        }
    }

    return (
        <View className="mx-4 flex-row items-start border-b border-border">
            <ScrollView
                ref={scrollRef}
                testID="instant-sentence"
                persistentScrollbar
                scrollEventThrottle={16}
                onScroll={({ nativeEvent: { contentSize, contentOffset } }) =>
                    mountWordsNearEnd(contentSize.height - contentOffset.y)
                }
                // On a tablet the first batch is too short to scroll.
                onContentSizeChange={(_width, contentHeight) => mountWordsNearEnd(contentHeight)}
                style={{ flex: 1, maxHeight, marginLeft: -2 }}
                contentContainerClassName="min-h-12 flex-row flex-wrap content-center"
            >
                {segments.map(({ token, ...parts }, index) => (
                    <SentenceWord
                        key={token.start}
                        {...parts}
                        offset={token.start}
                        isSelected={isSelected(index)}
                        isHighlightStart={isSelected(index) && !isSelected(index - 1)}
                        isHighlightEnd={isSelected(index) && !isSelected(index + 1)}
                        onSelect={onSelect}
                        onLayout={token.start === initialOffset ? handleInitialWordLayout : undefined}
                    />
                ))}
            </ScrollView>
            <IconButton icon="search" label={t("searchAnother")} onPress={onSearch} />
        </View>
    );
}
