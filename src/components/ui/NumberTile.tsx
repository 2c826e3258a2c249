import type { ReactNode } from "react";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";

type NumberTileProps = { value: string; label: string };

/** A large figure over its label. Tiles share the width of their row. */
export default function NumberTile({ value, label }: NumberTileProps): ReactNode {
    return (
        <Card accessible aria-label={`${label}: ${value}`} className="flex-1 items-center">
            <AppText variant="number" style={{ fontVariant: ["tabular-nums"] }}>
                {value}
            </AppText>
            <AppText variant="detail" color="muted" className="text-center">
                {label}
            </AppText>
        </Card>
    );
}
