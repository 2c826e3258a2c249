import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function DisplaySettingsScreen(): ReactNode {
    return <Screen title="DisplaySettings">{null}</Screen>;
}
