import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function WordGridSetupScreen(): ReactNode {
    return <Screen title="WordGridSetup">{null}</Screen>;
}
