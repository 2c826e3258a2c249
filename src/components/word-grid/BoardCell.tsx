import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/ui/AppText";
import { LETTER_SIZE, type PathColor, SELECTED_TILE_SIZE, TILE_RADIUS } from "@/components/word-grid/board-style";
import { useTheme } from "@/context/theme-context";
import type { Board } from "@/models/word-grid";

type BoardCellProps = {
    board: Board;
    cellIndex: number;
    width: number;
    /** Null for a cell that is not on the path. */
    color: PathColor | null;
    onPress?: (cellIndex: number) => void;
};

/** One letter at its position on the board. */
export default function BoardCell({ board, cellIndex, width, color, onPress }: BoardCellProps): ReactNode {
    const { t } = useTranslation("games");
    const { colors } = useTheme();
    const letter = board.letters[cellIndex].toUpperCase();
    const rowIndex = Math.floor(cellIndex / board.gridSize);
    const columnIndex = cellIndex % board.gridSize;
    const tileSize = width * SELECTED_TILE_SIZE;
    const backgroundColor = color === null ? "transparent" : colors[color];

    return (
        <Pressable
            role="button"
            aria-label={t("grid.cell", { letter, row: rowIndex + 1, column: columnIndex + 1 })}
            aria-selected={color === "accent"}
            disabled={!onPress}
            onPress={() => onPress?.(cellIndex)}
            className="absolute items-center justify-center active:opacity-70"
            style={{ left: columnIndex * width, top: rowIndex * width, width, height: width }}
        >
            <View
                collapsable={false}
                className="items-center justify-center"
                style={{ width: tileSize, height: tileSize, borderRadius: width * TILE_RADIUS, backgroundColor }}
            >
                <AppText
                    variant="title"
                    color={color === null ? "foreground" : "on-accent"}
                    allowFontScaling={false}
                    style={{ fontSize: width * LETTER_SIZE, lineHeight: tileSize }}
                >
                    {letter}
                </AppText>
            </View>
        </Pressable>
    );
}
