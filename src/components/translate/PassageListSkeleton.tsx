import type { ReactNode } from "react";

import CardsSkeleton from "@/components/skeletons/CardsSkeleton";

const ROWS = [{ height: 32, columnCount: 3 }, { height: 116 }, { height: 92 }, { height: 116 }, { height: 68 }];

/** Stands in for a document's lines. */
export default function PassageListSkeleton(): ReactNode {
    return <CardsSkeleton rows={ROWS} />;
}
