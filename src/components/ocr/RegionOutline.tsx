import { colord } from "colord";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/context/theme-context";
import { toViewFrame } from "@/domain/ocr/crop-box";
import type { Box } from "@/models/geometry";

const STYLES = { normal: { borderWidth: 1, alpha: 0.1 }, highlighted: { borderWidth: 2, alpha: 0.35 } };

type RegionOutlineProps = { box: Box; scale: number; isHighlighted: boolean };

/** Marks `box` on an image that is drawn at `scale`. */
export default function RegionOutline({ box, scale, isHighlighted }: RegionOutlineProps): ReactNode {
    const { accent } = useTheme().colors;
    const { borderWidth, alpha } = isHighlighted ? STYLES.highlighted : STYLES.normal;
    const backgroundColor = colord(accent).alpha(alpha).toRgbString();

    return (
        <View
            className="absolute rounded border-accent"
            style={[
                toViewFrame(box, scale),
                { boxSizing: "content-box", margin: -borderWidth, borderWidth, backgroundColor },
            ]}
        />
    );
}
