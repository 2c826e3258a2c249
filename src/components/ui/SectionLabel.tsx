import type { ReactNode } from "react";

import AppText from "@/components/ui/AppText";
import type { ColorToken } from "@/styles/color-tokens";

type SectionLabelProps = { children: string; color?: ColorToken; className?: string };

/** The small uppercase heading above a section or inside a card. */
export default function SectionLabel({ children, color = "muted", className = "" }: SectionLabelProps): ReactNode {
    return (
        <AppText role="heading" variant="label" color={color} className={`uppercase tracking-[0.5px] ${className}`}>
            {children}
        </AppText>
    );
}
