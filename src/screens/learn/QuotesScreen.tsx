import type { ReactNode } from "react";

import Screen from "@/components/ui/Screen";

/** UNFINISHED */
export default function QuotesScreen(): ReactNode {
    return <Screen title="Quotes">{null}</Screen>;
}
