import { type ReactNode, useState } from "react";

import Chip from "@/components/controls/Chip";
import type { Option } from "@/components/controls/option";
import OptionSheet from "@/components/controls/OptionSheet";

type FilterChipProps<Value> = {
    title: string;
    /** The label of the null value, which filters nothing out. */
    allLabel: string;
    options: Option<Value>[];
    value: Value | null;
    onChange: (value: Value | null) => void;
};

/** A chip that shows the active filter and opens a sheet with the choices. */
export default function FilterChip<Value>({
    title,
    allLabel,
    options,
    value,
    onChange,
}: FilterChipProps<Value>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const label = options.find((option) => option.value === value)?.label ?? allLabel;

    return (
        <>
            <Chip
                label={label}
                trailingIcon="chevron-down"
                isSelected={value !== null}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <OptionSheet
                    title={title}
                    options={[{ value: null, label: allLabel }, ...options]}
                    value={value}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
