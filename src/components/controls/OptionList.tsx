import type { ReactNode } from "react";

import type { Option } from "@/components/controls/option";
import PressableRow from "@/components/controls/PressableRow";
import Icon from "@/components/ui/Icon";
import RowGroup from "@/components/ui/RowGroup";

type OptionListProps<Value> = { options: Option<Value>[]; value?: Value; onSelect: (value: Value) => void };

/** A card of choices with a check mark on the selected one. */
export default function OptionList<Value>({ options, value, onSelect }: OptionListProps<Value>): ReactNode {
    return (
        <RowGroup>
            {options.map((option) => (
                <PressableRow
                    key={String(option.value)}
                    role="radio"
                    aria-checked={option.value === value}
                    label={option.label}
                    description={option.description}
                    onPress={() => onSelect(option.value)}
                >
                    {option.value === value && <Icon name="checkmark" color="accent" />}
                </PressableRow>
            ))}
        </RowGroup>
    );
}
