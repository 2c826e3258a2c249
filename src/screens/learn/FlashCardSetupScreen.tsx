import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function FlashCardSetupScreen(): ReactNode {
    return <Screen title="FlashCardSetup">{null}</Screen>;
}
