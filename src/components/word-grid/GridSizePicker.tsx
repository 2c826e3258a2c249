import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/ui/AppText";
import Section from "@/components/ui/Section";
import BoardBackground from "@/components/word-grid/BoardBackground";
import { GRID_SIZES } from "@/models/word-grid";

type GridSizePickerProps = { value: number; onChange: (gridSize: number) => void };

/** One tile for each board size, with a miniature of the board. */
export default function GridSizePicker({ value, onChange }: GridSizePickerProps): ReactNode {
    const { t } = useTranslation("games");

    return (
        <Section title={t("grid.boardSize")}>
            <View role="radiogroup" aria-label={t("grid.boardSize")} className="flex-row gap-2">
                {GRID_SIZES.map((gridSize) => {
                    const isSelected = gridSize === value;
                    const color = isSelected ? "on-accent" : "muted";
                    return (
                        <Pressable
                            key={gridSize}
                            role="radio"
                            aria-checked={isSelected}
                            onPress={() => onChange(gridSize)}
                            className={`flex-1 items-center gap-2 rounded-card py-3 active:opacity-70 ${isSelected ? "bg-accent" : "bg-card"}`}
                        >
                            <View className="h-9 w-9 opacity-70">
                                <BoardBackground gridSize={gridSize} tileColor={color} />
                            </View>
                            <AppText variant="chip" color={color} maxFontSizeMultiplier={1.3}>
                                {t("grid.size", { gridSize })}
                            </AppText>
                        </Pressable>
                    );
                })}
            </View>
        </Section>
    );
}
