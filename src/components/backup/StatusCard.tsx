import type { ReactNode } from "react";
import { View } from "react-native";

import AppText from "@/components/ui/AppText";
import Card from "@/components/ui/Card";
import type { IconName } from "@/components/ui/Icon";
import IconBadge from "@/components/ui/IconBadge";
import type { ColorToken } from "@/styles/color-tokens";

type StatusCardProps = { icon: IconName; color: ColorToken; title: string; message: string; children?: ReactNode };

/** A state with its icon and explanation. `children` are its actions. */
export default function StatusCard({ icon, color, title, message, children }: StatusCardProps): ReactNode {
    return (
        <Card className="gap-3">
            <View accessible aria-live="polite" className="flex-row gap-3">
                <IconBadge icon={icon} color={color} size={44} />
                <View className="flex-1 gap-0.5">
                    <AppText variant="bodyStrong">{title}</AppText>
                    <AppText variant="detail" color={color === "error" ? "error" : "muted"}>
                        {message}
                    </AppText>
                </View>
            </View>
            {children}
        </Card>
    );
}
