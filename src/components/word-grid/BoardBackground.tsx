import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Polyline, Rect } from "react-native-svg";

import { PATH_WIDTH, type PathColor, TILE_RADIUS, TILE_SIZE } from "@/components/word-grid/board-style";
import { useTheme } from "@/context/theme-context";
import { getCellCenter } from "@/domain/word-grid/geometry";
import type { CellPath } from "@/models/word-grid";
import type { ColorToken } from "@/styles/color-tokens";

type BoardBackgroundProps = { gridSize: number; tileColor: ColorToken; path?: CellPath; pathColor?: PathColor };

/** Fills its parent with empty tiles, and draws a line through the cells of `path`. */
export default function BoardBackground({
    gridSize,
    tileColor,
    path = [],
    pathColor = "accent",
}: BoardBackgroundProps): ReactNode {
    const { colors } = useTheme();
    const centers = Array.from({ length: gridSize ** 2 }, (_, cellIndex) => getCellCenter(cellIndex, gridSize));

    return (
        <View aria-hidden className="absolute inset-0">
            <Svg width="100%" height="100%" viewBox={`0 0 ${gridSize} ${gridSize}`} preserveAspectRatio="none">
                {centers.map(({ x, y }, cellIndex) => (
                    <Rect
                        key={cellIndex}
                        x={x - TILE_SIZE / 2}
                        y={y - TILE_SIZE / 2}
                        width={TILE_SIZE}
                        height={TILE_SIZE}
                        rx={TILE_RADIUS}
                        fill={colors[tileColor]}
                    />
                ))}
                {path.length > 1 && (
                    <Polyline
                        points={path.map((cellIndex) => `${centers[cellIndex].x},${centers[cellIndex].y}`).join(" ")}
                        fill="none"
                        stroke={colors[pathColor]}
                        strokeOpacity={0.55}
                        strokeWidth={PATH_WIDTH}
                        strokeLinejoin="round"
                    />
                )}
            </Svg>
        </View>
    );
}
