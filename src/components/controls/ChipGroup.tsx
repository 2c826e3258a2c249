import type { ReactNode } from "react";
import { View } from "react-native";

import Chip from "@/components/controls/Chip";
import type { Option } from "@/components/controls/option";
import SectionLabel from "@/components/ui/SectionLabel";

type ChipGroupProps<Value> = {
    label: string;
    options: Option<Value>[];
    value: Value;
    onChange: (value: Value) => void;
};

/** A labelled, wrapping row of chips of which exactly one is selected. */
export default function ChipGroup<Value>({ label, options, value, onChange }: ChipGroupProps<Value>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label}>
            <SectionLabel>{label}</SectionLabel>
            <View className="flex-row flex-wrap gap-x-2">
                {options.map((option) => (
                    <Chip
                        key={String(option.value)}
                        role="radio"
                        label={option.label}
                        isSelected={option.value === value}
                        onPress={() => onChange(option.value)}
                    />
                ))}
            </View>
        </View>
    );
}
