import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import LevelNode, { NODE_DIAMETER } from "@/components/circle-quiz/LevelNode";
import { useTheme } from "@/context/theme-context";
import { useContentWidth } from "@/hooks/use-content-width";
import type { LevelState } from "@/models/circle-level";

const COLUMN_COUNT = 4;
const ROW_HEIGHT = 92;
const TURN_WIDTH = 44;
const STROKE_WIDTH = 5;

type LevelMapProps = { levels: LevelState[]; onSelect: (level: LevelState) => void };

/** Even rows run from left to right, odd rows from right to left. */
function getNodeCenter(index: number, width: number): { x: number; y: number } {
    const rowIndex = Math.floor(index / COLUMN_COUNT);
    const inset = TURN_WIDTH + STROKE_WIDTH;
    const offset = inset + ((index % COLUMN_COUNT) * (width - 2 * inset)) / (COLUMN_COUNT - 1);
    return { x: rowIndex % 2 === 0 ? offset : width - offset, y: rowIndex * ROW_HEIGHT + NODE_DIAMETER / 2 };
}

/** Returns SVG path data through the first `nodeCount` nodes, with a half ellipse between two rows. */
function createPathData(nodeCount: number, width: number): string {
    const commands = Array.from({ length: nodeCount }, (_, index) => {
        const { x, y } = getNodeCenter(index, width);
        if (index % COLUMN_COUNT !== 0) {
            return `L ${x} ${y}`;
        }
        return index === 0 ? `M ${x} ${y}` : `A ${TURN_WIDTH} ${ROW_HEIGHT / 2} 0 0 ${x > width / 2 ? 1 : 0} ${x} ${y}`;
    });
    return commands.join(" ");
}

/** `levels` along a winding path, which is colored as far as they are unlocked. */
export default function LevelMap({ levels, onSelect }: LevelMapProps): ReactNode {
    const { colors } = useTheme();
    const width = useContentWidth();
    const height = Math.ceil(levels.length / COLUMN_COUNT) * ROW_HEIGHT;
    const unlockedCount = levels.filter((level) => level.isUnlocked).length;

    return (
        <View className="self-center" style={{ width, height }}>
            <Svg width={width} height={height} fill="none" strokeWidth={STROKE_WIDTH}>
                <Path d={createPathData(levels.length, width)} stroke={colors.border} />
                {unlockedCount > 1 && <Path d={createPathData(unlockedCount, width)} stroke={colors.accent} />}
            </Svg>
            {levels.map((level, index) => {
                const { x, y } = getNodeCenter(index, width);
                const position = { left: x - NODE_DIAMETER / 2, top: y - NODE_DIAMETER / 2 };
                return (
                    <View key={level.levelNumber} className="absolute" style={position}>
                        <LevelNode level={level} onPress={() => onSelect(level)} />
                    </View>
                );
            })}
        </View>
    );
}
