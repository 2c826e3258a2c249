import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

import type { Option } from "@/components/controls/option";
import { getContrastingColor } from "@/styles/contrast";

type SwatchGridProps<Value> = {
    label: string;
    options: (Option<Value> & { color: string })[];
    value: Value | null;
    onChange: (value: Value) => void;
};

/** Rows of six color circles, with a check mark on the selected one. */
export default function SwatchGrid<Value extends string>({
    label,
    options,
    value,
    onChange,
}: SwatchGridProps<Value>): ReactNode {
    return (
        <View role="radiogroup" aria-label={label} className="-m-1 max-w-[440px] flex-row flex-wrap">
            {options.map((option) => (
                <Pressable
                    key={option.value}
                    role="radio"
                    aria-label={option.label}
                    aria-checked={option.value === value}
                    onPress={() => onChange(option.value)}
                    className="w-[16.66%] p-1 active:opacity-60"
                >
                    <View
                        className="items-center justify-center rounded-full border border-border"
                        style={{ aspectRatio: 1, backgroundColor: option.color }}
                    >
                        {option.value === value && (
                            <Ionicons
                                name="checkmark"
                                size={24}
                                color={getContrastingColor(option.color)}
                                aria-hidden
                            />
                        )}
                    </View>
                </Pressable>
            ))}
        </View>
    );
}
