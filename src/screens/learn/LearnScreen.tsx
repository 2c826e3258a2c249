import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function LearnScreen(): ReactNode {
    return (
        <Screen kind="tab" title="Learn">
            {null}
        </Screen>
    );
}
