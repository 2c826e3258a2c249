import type { ReactNode } from "react";
import { View } from "react-native";

import LevelSentence from "@/components/circle-quiz/LevelSentence";
import RowGroup from "@/components/ui/RowGroup";
import FavoriteButton from "@/components/word/FavoriteButton";
import SpeakButton from "@/components/word/SpeakButton";
import WordRow from "@/components/word/WordRow";
import { useOpenWord } from "@/hooks/dictionary/use-open-word";
import { useEnglishSummaries } from "@/hooks/games/use-english-summaries";
import type { CircleLevel } from "@/models/circle-level";

type SolvedWordCardProps = { level: CircleLevel };

/** The whole sentence of a solved level, over a row that leads to its word's entry. */
export default function SolvedWordCard({ level }: SolvedWordCardProps): ReactNode {
    const openWord = useOpenWord();
    const word = useEnglishSummaries([{ headword: level.word }]).data?.[0];

    return (
        <RowGroup>
            <View className="px-4 py-5">
                <LevelSentence level={level} isWordShown />
            </View>
            {word && (
                <WordRow
                    word={word}
                    onPress={() => openWord(word)}
                    action={
                        <View className="flex-row py-2 pr-3">
                            <FavoriteButton word={word} />
                            <SpeakButton word={word} />
                        </View>
                    }
                />
            )}
        </RowGroup>
    );
}
