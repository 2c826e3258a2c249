import type { ReactNode } from "react";

import AppText from "@/components/ui/AppText";

export const AXIS_FONT_SIZE = 12;

type AxisLabelProps = { children: string | number; className?: string };

/** A label of a chart. It keeps its size at any font setting, because the chart does. */
export default function AxisLabel({ children, className }: AxisLabelProps): ReactNode {
    return (
        <AppText
            variant="caption"
            color="muted"
            allowFontScaling={false}
            className={className}
            style={{ fontSize: AXIS_FONT_SIZE, lineHeight: 16 }}
        >
            {children}
        </AppText>
    );
}
