import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/controls/Button";
import ChipGroup from "@/components/controls/ChipGroup";
import DifficultyPicker from "@/components/learn/DifficultyPicker";
import SourcePicker from "@/components/learn/SourcePicker";
import StudyDirectionRow from "@/components/learn/StudyDirectionRow";
import Screen from "@/components/ui/Screen";
import ScreenFooter from "@/components/ui/ScreenFooter";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import { useCreateRoundOptions } from "@/hooks/learn/use-flash-cards";
import { DECK_SOURCES, type DeckSource, DEFAULT_ROUND_SIZE, ROUND_SIZES } from "@/models/flash-card";
import type { Difficulty } from "@/models/level";
import type { RootScreenProps } from "@/navigation/root-routes";

const ROUND_SIZE_OPTIONS = ROUND_SIZES.map((value) => ({ value, label: String(value) }));

/** Selects the deck and the size of a round of flash cards. */
export default function FlashCardSetupScreen({ route, navigation }: RootScreenProps<"FlashCardSetup">): ReactNode {
    const { t } = useTranslation("learn");
    const createRoundOptions = useCreateRoundOptions();
    const [source, setSource] = useState<DeckSource>(route.params?.source ?? "important");
    const [level, setLevel] = useState<Difficulty>("B1");
    const [roundSize, setRoundSize] = useState(DEFAULT_ROUND_SIZE);

    function handleStart(): void {
        const deck = source === "important" ? { source, level } : { source };
        navigation.navigate("FlashCardRun", createRoundOptions(deck, roundSize));
    }

    return (
        <Screen title={t("activities.flashCards.title")}>
            <ScreenScrollView>
                <SourcePicker sources={DECK_SOURCES} value={source} onChange={setSource} />
                {source === "important" && <DifficultyPicker value={level} onChange={setLevel} />}
                <ChipGroup
                    label={t("flashCards.roundSizeLabel")}
                    options={ROUND_SIZE_OPTIONS}
                    value={roundSize}
                    onChange={setRoundSize}
                />
                <StudyDirectionRow />
            </ScreenScrollView>
            <ScreenFooter>
                <Button label={t("flashCards.start")} onPress={handleStart} />
            </ScreenFooter>
        </Screen>
    );
}
