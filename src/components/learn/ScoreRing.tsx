import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import AppText from "@/components/ui/AppText";
import { useTheme } from "@/context/theme-context";

const SIZE = 136;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

type ScoreRingProps = { score: number };

/** A score from 0 to 100 inside a ring that is filled clockwise to that percentage. */
export default function ScoreRing({ score }: ScoreRingProps): ReactNode {
    const { t } = useTranslation("learn");
    const { colors } = useTheme();

    return (
        <View
            accessible
            role="img"
            aria-label={t("result.scoreLabel", { score })}
            className="items-center justify-center"
            style={{ width: SIZE, height: SIZE }}
        >
            <View className="absolute -rotate-90">
                <Svg width={SIZE} height={SIZE}>
                    <Circle {...CIRCLE_PROPS} stroke={colors.border} />
                    {score > 0 && (
                        <Circle
                            {...CIRCLE_PROPS}
                            stroke={colors.accent}
                            strokeLinecap="round"
                            strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
                        />
                    )}
                </Svg>
            </View>
            <AppText variant="number" maxFontSizeMultiplier={1.3}>
                {score}
            </AppText>
            <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.3}>
                {t("result.maxScore")}
            </AppText>
        </View>
    );
}
