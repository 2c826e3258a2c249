import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Icon, { type IconName } from "@/components/ui/Icon";

type TipRowProps = { icon: IconName; label: string; description: string };

/** A row of a `RowGroup` that explains a feature which needs no setup, and therefore leads nowhere. */
export default function TipRow({ icon, label, description }: TipRowProps): ReactNode {
    return (
        <View accessible className="flex-row items-center gap-3 px-4 py-2.5">
            <Icon name={icon} />
            <View className="flex-1">
                <AppText>{label}</AppText>
                <AppText variant="caption" color="muted">
                    {description}
                </AppText>
            </View>
        </View>
    );
}
