import type { ReactNode } from "react";
import { View } from "react-native";

import Icon, { type IconName } from "@/components/ui/Icon";
import { useTheme } from "@/context/theme-context";
import type { ColorToken } from "@/styles/color-tokens";
import { mixColors } from "@/styles/contrast";

type IconBadgeProps = { icon: IconName; color?: ColorToken; size?: number };

/** An icon on a rounded square tinted with its color. */
export default function IconBadge({ icon, color = "accent", size = 40 }: IconBadgeProps): ReactNode {
    const { colors } = useTheme();
    const backgroundColor = mixColors(colors.card, colors[color], 0.13);

    return (
        <View
            className="items-center justify-center"
            style={{ width: size, height: size, borderRadius: size / 4, backgroundColor }}
        >
            <Icon name={icon} color={color} size={size / 2} />
        </View>
    );
}
