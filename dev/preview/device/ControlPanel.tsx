import { type ReactNode, useReducer } from "react";

import Button from "@/components/controls/Button";
import ChipGroup from "@/components/controls/ChipGroup";
import SwitchRow from "@/components/controls/SwitchRow";
import RowGroup from "@/components/ui/RowGroup";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";

import type { FakeControls } from "./fake-controls";

type ControlPanelProps = { controls: FakeControls; onRestart: () => void };

/** A control for each failure mode of the fakes. */
export default function ControlPanel({ controls, onRestart }: ControlPanelProps): ReactNode {
    // The values are mutable properties of the fakes, which React Compiler would cache.
    "use no memo";
    const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);

    function handleChange<Value>(setValue: (value: Value) => void, value: Value): void {
        setValue(value);
        forceRender();
    }

    return (
        <ScreenScrollView>
            <Section footnote="Settings are read at the start, and permissions when their screen opens.">
                <Button variant="secondary" icon="refresh" label="Restart Slovko" onPress={onRestart} />
            </Section>
            {Object.entries(controls.switchGroups).map(([title, switches]) => (
                <Section key={title} title={title}>
                    <RowGroup>
                        {switches.map(({ label, getValue, setValue }) => (
                            <SwitchRow
                                key={label}
                                label={label}
                                value={getValue()}
                                onChange={(isOn) => handleChange(setValue, isOn)}
                            />
                        ))}
                    </RowGroup>
                </Section>
            ))}
            {controls.choices.map(({ label, options, getValue, setValue }) => (
                <ChipGroup
                    key={label}
                    label={label}
                    options={options.map((value) => ({ value, label: value }))}
                    value={getValue()}
                    onChange={(value) => handleChange(setValue, value)}
                />
            ))}
        </ScreenScrollView>
    );
}
