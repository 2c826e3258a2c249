import type { ReactNode } from "react";

import type { Option } from "@/components/controls/option";
import PressableRow from "@/components/controls/PressableRow";
import Icon from "@/components/ui/Icon";
import RowGroup from "@/components/ui/RowGroup";
import Sheet from "@/components/ui/Sheet";

type OptionSheetProps<Value> = {
    title: string;
    options: Option<Value>[];
    value?: Value;
    onSelect: (value: Value) => void;
    onClose: () => void;
};

/** A sheet of choices that closes once one is selected. */
export default function OptionSheet<Value>({
    title,
    options,
    value,
    onSelect,
    onClose,
}: OptionSheetProps<Value>): ReactNode {
    function handleSelect(selectedValue: Value): void {
        onClose();
        onSelect(selectedValue);
    }

    return (
        <Sheet title={title} onClose={onClose}>
            <RowGroup>
                {options.map((option) => (
                    <PressableRow
                        key={String(option.value)}
                        role="radio"
                        aria-checked={option.value === value}
                        label={option.label}
                        description={option.description}
                        onPress={() => handleSelect(option.value)}
                    >
                        {option.value === value && <Icon name="checkmark" color="accent" />}
                    </PressableRow>
                ))}
            </RowGroup>
        </Sheet>
    );
}
