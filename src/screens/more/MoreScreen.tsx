import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function MoreScreen(): ReactNode {
    return (
        <Screen kind="tab" title="More">
            {null}
        </Screen>
    );
}
