import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function GrammarScreen(): ReactNode {
    return <Screen title="Grammar">{null}</Screen>;
}
