import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function TranslateScreen(): ReactNode {
    return (
        <Screen kind="tab" title="Translate">
            {null}
        </Screen>
    );
}
