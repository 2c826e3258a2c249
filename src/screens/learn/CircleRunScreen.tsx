import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { formatSpokenSentence } from "@/components/circle-quiz/format-spoken-sentence";
import GuessField from "@/components/circle-quiz/GuessField";
import LevelSentence from "@/components/circle-quiz/LevelSentence";
import MaskedWord from "@/components/circle-quiz/MaskedWord";
import StarRating from "@/components/circle-quiz/StarRating";
import Screen from "@/components/ui/Screen";
import { useCircleRun } from "@/hooks/games/use-circle-run";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLeaveConfirmation } from "@/hooks/use-leave-confirmation";
import type { RootScreenProps } from "@/navigation/root-routes";

/** One level of the circle quiz. The header shows the stars that a correct guess would earn now. */
export default function CircleRunScreen({ route, navigation }: RootScreenProps<"CircleRun">): ReactNode {
    const { t } = useTranslation("games");
    const { level } = route.params;
    const skipLeaveConfirmation = useLeaveConfirmation(true, "leaveRun");
    const run = useCircleRun(level, (starCount) => {
        Keyboard.dismiss();
        skipLeaveConfirmation();
        navigation.replace("CircleResult", { level, starCount });
    });
    useAnnouncement(
        [t("circle.level", { levelNumber: level.levelNumber }), formatSpokenSentence(level, t), level.translation].join(
            "\n",
        ),
    );

    return (
        <Screen
            kind="modal"
            title={t("circle.level", { levelNumber: level.levelNumber })}
            actions={<StarRating starCount={run.starCount} size={20} className="-ml-8 pr-3" />}
        >
            <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
                {/* Above the keyboard the masked word shrinks to its minimum height first; then the sentence scrolls. */}
                <View className="flex-1 gap-2.5 px-4 py-2">
                    <ScrollView
                        className="max-h-48 shrink grow"
                        contentContainerClassName="grow justify-center"
                        keyboardShouldPersistTaps="always"
                    >
                        <LevelSentence level={level} isWordShown={false} />
                    </ScrollView>
                    <View className="h-14 max-h-44 grow-[3]">
                        <MaskedWord word={level.word} step={run.step} countdownSec={run.countdownSec} />
                    </View>
                    <GuessField run={run} letterCount={level.word.length} />
                </View>
            </KeyboardAvoidingView>
        </Screen>
    );
}
