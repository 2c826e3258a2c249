import type { ReactNode } from "react";

import PressableRow, { type RowContent } from "@/components/controls/PressableRow";
import Icon from "@/components/ui/Icon";

type SettingsRowProps = RowContent & { value?: string; onPress: () => void };

/** A row that leads somewhere: icon, label, optional value and a chevron. */
export default function SettingsRow(props: SettingsRowProps): ReactNode {
    return (
        <PressableRow role="button" {...props}>
            {!props.isDestructive && <Icon name="chevron-forward" size={18} />}
        </PressableRow>
    );
}
