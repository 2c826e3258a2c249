import type { ReactNode } from "react";

import type { Option } from "@/components/controls/option";
import OptionList from "@/components/controls/OptionList";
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
            <OptionList options={options} value={value} onSelect={handleSelect} />
        </Sheet>
    );
}
