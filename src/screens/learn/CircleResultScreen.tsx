import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import SolvedWordCard from "@/components/circle-quiz/SolvedWordCard";
import StarRating from "@/components/circle-quiz/StarRating";
import ResultFooter from "@/components/learn/ResultFooter";
import ResultHeader from "@/components/learn/ResultHeader";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import { MAX_STAR_COUNT } from "@/domain/circle-quiz/reveal";
import { useCircleLevels } from "@/hooks/games/use-circle-levels";
import type { RootScreenProps } from "@/navigation/root-routes";

/** The stars and the word of a solved level. */
export default function CircleResultScreen({ route, navigation }: RootScreenProps<"CircleResult">): ReactNode {
    const { t } = useTranslation("games");
    const { level, starCount } = route.params;
    const nextLevel = useCircleLevels().data?.find(({ levelNumber }) => levelNumber === level.levelNumber + 1);
    const primaryAction = nextLevel
        ? { label: t("circle.nextLevel"), onPress: () => navigation.replace("CircleRun", { level: nextLevel }) }
        : { label: t("circle.levelMap"), onPress: () => navigation.goBack() };

    return (
        <Screen kind="modal" title={t("circle.level", { levelNumber: level.levelNumber })}>
            <ScreenScrollView>
                <View className="grow justify-center gap-6">
                    <ResultHeader
                        graphic={<StarRating starCount={starCount} size={56} />}
                        spokenGraphic={t("circle.correctGuess", { starCount })}
                        title={t("circle.resultHeadings", { returnObjects: true })[starCount - 1]}
                        message={starCount < MAX_STAR_COUNT ? t("circle.starHint") : undefined}
                    />
                    <SolvedWordCard level={level} />
                </View>
            </ScreenScrollView>
            <ResultFooter
                primaryAction={primaryAction}
                secondaryAction={{ label: t("playAgain"), onPress: () => navigation.replace("CircleRun", { level }) }}
            />
        </Screen>
    );
}
