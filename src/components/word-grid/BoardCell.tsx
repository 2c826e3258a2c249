import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import {
    LETTER_SIZE,
    type PathColor,
    SELECTED_TILE_SIZE,
    TILE_RADIUS,
    TILE_SIZE,
} from "@/components/word-grid/board-style";
import { useTheme } from "@/context/theme-context";
import type { Board } from "@/models/word-grid";

type BoardCellProps = {
    board: Board;
    cellIndex: number;
    width: number;
    height: number;
    /** Null for a cell that is not on the path. */
    color: PathColor | null;
    isPressed: boolean;
    /** Called by screen readers. Touches belong to the gestures of the board. */
    onActivate?: (cellIndex: number) => void;
};

/** One letter at its position on the board. */
export default function BoardCell({
    board,
    cellIndex,
    width,
    height,
    color,
    isPressed,
    onActivate,
}: BoardCellProps): ReactNode {
    const { t } = useTranslation("games");
    const { colors } = useTheme();
    const letter = board.letters[cellIndex].toUpperCase();
    const rowIndex = Math.floor(cellIndex / board.gridSize);
    const columnIndex = cellIndex % board.gridSize;
    const tileScale = isPressed ? TILE_SIZE : SELECTED_TILE_SIZE;
    const unselectedColor = isPressed ? colors.border : "transparent";
    const backgroundColor = color === null ? unselectedColor : colors[color];

    return (
        <View
            accessible
            role={onActivate ? "button" : "img"}
            aria-label={t("grid.cell", { letter, row: rowIndex + 1, column: columnIndex + 1 })}
            aria-selected={color === "accent"}
            accessibilityActions={onActivate ? [{ name: "activate" }] : []}
            onAccessibilityAction={() => onActivate?.(cellIndex)}
            className="absolute items-center justify-center"
            style={{ left: columnIndex * width, top: rowIndex * height, width, height }}
        >
            <View
                collapsable={false}
                className="items-center justify-center"
                style={{
                    width: width * tileScale,
                    height: height * tileScale,
                    borderRadius: width * TILE_RADIUS,
                    backgroundColor,
                }}
            >
                <AppText
                    variant="title"
                    color={color === null ? "foreground" : "on-accent"}
                    allowFontScaling={false}
                    style={{ fontSize: width * LETTER_SIZE, lineHeight: width * SELECTED_TILE_SIZE }}
                >
                    {letter}
                </AppText>
            </View>
        </View>
    );
}
