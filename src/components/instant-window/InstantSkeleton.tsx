import type { ReactNode } from "react";

import CardsSkeleton from "@/components/skeletons/CardsSkeleton";

const ROWS = [{ height: 48 }, { height: 60 }, { height: 140 }, { height: 48, columnCount: 2 }];

/** Stands in for the Instant Window's result. */
export default function InstantSkeleton(): ReactNode {
    return <CardsSkeleton rows={ROWS} />;
}
