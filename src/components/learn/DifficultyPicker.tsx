import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ChipGroup from "@/components/controls/ChipGroup";
import { type Difficulty, IMPORTANT_LEVELS } from "@/models/level";

const OPTIONS = IMPORTANT_LEVELS.map((value) => ({ value, label: value }));

type DifficultyPickerProps = { value: Difficulty; onChange: (difficulty: Difficulty) => void };

/** Selects a CEFR level from A1 to C1, and names the selected one. */
export default function DifficultyPicker({ value, onChange }: DifficultyPickerProps): ReactNode {
    const { t } = useTranslation("learn");

    return (
        <ChipGroup label={`${value} · ${t(`levels.${value}`)}`} options={OPTIONS} value={value} onChange={onChange} />
    );
}
