import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";
import { FINAL_STEP, getRevealRadius } from "@/domain/circle-quiz/reveal";

const DOT_RADIUS = 5;

type WordCoverProps = { letterCount: number; width: number; height: number; countdownSec: number | null };

/** What shows outside the circle: a ring for each step, a dot for each letter, and the seconds to the next step. */
export default function WordCover({ letterCount, width, height, countdownSec }: WordCoverProps): ReactNode {
    const color = useTheme().colors["on-accent"];

    return (
        <View aria-hidden className="absolute inset-0">
            <Svg width={width} height={height}>
                {Array.from({ length: FINAL_STEP }, (_, index) => (
                    <Circle
                        key={index}
                        cx={width / 2}
                        cy={height / 2}
                        r={getRevealRadius(index + 1, { width, height })}
                        fill="none"
                        stroke={color}
                        strokeOpacity={0.16}
                    />
                ))}
                {Array.from({ length: letterCount }, (_, index) => (
                    <Circle
                        key={index}
                        cx={((index + 0.5) * width) / letterCount}
                        cy={height / 2}
                        r={DOT_RADIUS}
                        fill={color}
                    />
                ))}
            </Svg>
            {countdownSec !== null && (
                <View className="absolute right-2.5 top-1 flex-row items-center gap-0.5">
                    <Icon name="timer-outline" color="on-accent" size={14} />
                    <AppText
                        variant="label"
                        color="on-accent"
                        allowFontScaling={false}
                        style={{ fontVariant: ["tabular-nums"] }}
                    >
                        {countdownSec}
                    </AppText>
                </View>
            )}
        </View>
    );
}
