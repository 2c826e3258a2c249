import type { ReactNode } from "react";

import Card from "@/components/ui/Card";

/** UNFINISHED */
export default function DailyQuoteCard(): ReactNode {
    return <Card className="grow" />;
}
