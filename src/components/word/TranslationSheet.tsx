import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Skeleton from "@/components/skeletons/Skeleton";
import QueryView from "@/components/ui/QueryView";
import RowGroup from "@/components/ui/RowGroup";
import Sheet from "@/components/ui/Sheet";
import WordRow from "@/components/word/WordRow";
import { useWordSummaries } from "@/hooks/dictionary/use-word-summaries";
import type { WordKey } from "@/models/word";

const SKELETON_ROW_HEIGHT = 62;

type TranslationSheetProps = { wordKeys: WordKey[]; onSelect: (word: WordKey) => void; onClose: () => void };

/** Lists the translations of one sense with their own meanings, and closes once one is selected. */
export default function TranslationSheet({ wordKeys, onSelect, onClose }: TranslationSheetProps): ReactNode {
    const { t } = useTranslation("word");
    const query = useWordSummaries(wordKeys);

    function handlePress(word: WordKey): void {
        onClose();
        onSelect(word);
    }

    const skeleton = (
        <Skeleton>
            <View className="rounded-card bg-card" style={{ height: wordKeys.length * SKELETON_ROW_HEIGHT }} />
        </Skeleton>
    );

    return (
        <Sheet title={t("chooseTranslation")} onClose={onClose}>
            <QueryView query={query} skeleton={skeleton}>
                {(words) => (
                    <RowGroup>
                        {words.map((word) => (
                            <WordRow key={word.headword} word={word} onPress={() => handlePress(word)} />
                        ))}
                    </RowGroup>
                )}
            </QueryView>
        </Sheet>
    );
}
