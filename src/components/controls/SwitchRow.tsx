import type { ReactNode } from "react";

import PressableRow, { type RowContent } from "@/components/controls/PressableRow";
import SwitchTrack from "@/components/controls/SwitchTrack";

type SwitchRowProps = RowContent & { value: boolean; onChange: (value: boolean) => void };

/** A row that is a switch as a whole, so that it has one large target and one screen-reader stop. */
export default function SwitchRow({ value, onChange, ...content }: SwitchRowProps): ReactNode {
    return (
        <PressableRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...content}>
            <SwitchTrack value={value} />
        </PressableRow>
    );
}
