import { type ReactNode, useRef, useState } from "react";
import { type LayoutChangeEvent, ScrollView, useWindowDimensions } from "react-native";

import TokenButton, { getTokenHeight, type Token } from "@/components/instant-window/TokenButton";
import { useTheme } from "@/context/theme-context";

const MAX_HEIGHT_RATIO = 0.17;
/** Each token is several views, so a long text is mounted in batches as it scrolls. */
const BATCH_SIZE = 60;

type TokenPanelProps = {
    testID: string;
    tokens: Token[];
    selectedIndexes: number[];
    onSelect: (index: number) => void;
};

/** Running text as buttons in a few scrolling rows. It opens scrolled to its selection. */
export default function TokenPanel({ testID, tokens, selectedIndexes, onSelect }: TokenPanelProps): ReactNode {
    const { height, fontScale } = useWindowDimensions();
    const lineHeight = useTheme().typography.body.lineHeight * fontScale;
    const rowHeight = getTokenHeight(lineHeight);
    const rowCount = Math.max(1, Math.floor((height * MAX_HEIGHT_RATIO) / rowHeight));
    // Half a row shows that the text scrolls.
    const maxHeight = (rowCount + 0.5) * rowHeight;
    const scrollRef = useRef<ScrollView>(null);
    const lastSelectedIndex = Math.max(0, ...selectedIndexes);
    const [initialIndex] = useState(lastSelectedIndex);
    const [mountedCount, setMountedCount] = useState(initialIndex + BATCH_SIZE);

    function handleInitialTokenLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
        if (lastSelectedIndex === initialIndex && layout.y + rowHeight > maxHeight) {
            scrollRef.current?.scrollTo({ y: layout.y - (rowCount - 1) * rowHeight, animated: false });
        }
    }

    function mountTokensNearEnd(remainingHeight: number): void {
        if (remainingHeight < 3 * maxHeight && mountedCount < tokens.length) {
            setMountedCount(mountedCount + BATCH_SIZE);
        }
    }

    return (
        <ScrollView
            ref={scrollRef}
            testID={testID}
            persistentScrollbar
            scrollEventThrottle={16}
            onScroll={({ nativeEvent: { contentSize, contentOffset } }) =>
                mountTokensNearEnd(contentSize.height - contentOffset.y)
            }
            // On a tablet the first batch is too short to scroll.
            onContentSizeChange={(_width, contentHeight) => mountTokensNearEnd(contentHeight)}
            style={{ flexGrow: 0, maxHeight }}
            contentContainerClassName="flex-row flex-wrap pb-1"
        >
            {tokens.slice(0, mountedCount).map((token, index) => (
                <TokenButton
                    key={index}
                    {...token}
                    index={index}
                    lineHeight={lineHeight}
                    isSelected={selectedIndexes.includes(index)}
                    onSelect={onSelect}
                    onLayout={index === initialIndex ? handleInitialTokenLayout : undefined}
                />
            ))}
        </ScrollView>
    );
}
