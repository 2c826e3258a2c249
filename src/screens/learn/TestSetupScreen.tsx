import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function TestSetupScreen(): ReactNode {
    return <Screen title="TestSetup">{null}</Screen>;
}
