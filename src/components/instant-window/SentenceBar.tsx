import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import IconButton from "@/components/controls/IconButton";
import TokenPanel from "@/components/instant-window/TokenPanel";
import { listTextSegments } from "@/domain/reading/text-segments";
import type { WordContext } from "@/storage/reading/instant-lookup-storage";

type SentenceBarProps = { context: WordContext; onSelect: (offset: number) => void; onSearch: () => void };

/** Running text as tappable words, with the selected word or phrase highlighted, beside the search button. */
export default function SentenceBar({ context, onSelect, onSearch }: SentenceBarProps): ReactNode {
    const { t } = useTranslation("reading");
    const { text, tokens, selectedToken } = context;
    const words = listTextSegments(text, tokens).map(({ prefix, spelling, suffix }) => ({
        text: prefix + spelling + suffix,
        label: spelling,
    }));
    const selectedIndexes = tokens.flatMap(({ headIndex }, index) =>
        headIndex === selectedToken.headIndex ? index : [],
    );

    return (
        <View className="flex-row items-start border-b border-border pl-3.5 pr-1">
            <View className="flex-1">
                <TokenPanel
                    testID="instant-sentence"
                    tokens={words}
                    selectedIndexes={selectedIndexes}
                    onSelect={(index) => onSelect(tokens[index].start)}
                />
            </View>
            <IconButton icon="search" label={t("searchAnother")} onPress={onSearch} />
        </View>
    );
}
