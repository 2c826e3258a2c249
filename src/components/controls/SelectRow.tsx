import { type ReactNode, useState } from "react";

import type { Option } from "@/components/controls/option";
import OptionSheet from "@/components/controls/OptionSheet";
import type { RowContent } from "@/components/controls/PressableRow";
import SettingsRow from "@/components/controls/SettingsRow";

type SelectRowProps<Value> = RowContent & { options: Option<Value>[]; value: Value; onChange: (value: Value) => void };

/** A row that shows the selected option and opens a sheet with the others. */
export default function SelectRow<Value>({ options, value, onChange, ...content }: SelectRowProps<Value>): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const selectedOption = options.find((option) => option.value === value);

    return (
        <>
            <SettingsRow {...content} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
            {isOpen && (
                <OptionSheet
                    title={content.label}
                    options={options}
                    value={value}
                    onSelect={onChange}
                    onClose={() => setIsOpen(false)}
                />
            )}
        </>
    );
}
