import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function StatsScreen(): ReactNode {
    return (
        <Screen kind="tab" title="Stats">
            {null}
        </Screen>
    );
}
