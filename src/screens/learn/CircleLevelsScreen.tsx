import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function CircleLevelsScreen(): ReactNode {
    return <Screen title="CircleLevels">{null}</Screen>;
}
