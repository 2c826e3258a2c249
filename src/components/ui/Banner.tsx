import type { ReactNode } from "react";
import { View } from "react-native";

import Button from "@/components/controls/Button";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Action } from "@/models/action";

const TONES = {
    info: { className: "bg-accent-soft", icon: "information-circle", color: "accent" },
    success: { className: "bg-success-soft", icon: "checkmark-circle", color: "success" },
    error: { className: "bg-error-soft", icon: "alert-circle", color: "error" },
} as const;

type BannerProps = {
    tone: keyof typeof TONES;
    title?: string;
    message: string;
    action?: Action;
};

/** An inline notice, such as a denied permission with its link to system settings. */
export default function Banner({ tone, title, message, action }: BannerProps): ReactNode {
    const { className, icon, color } = TONES[tone];
    useAnnouncement(tone === "info" ? undefined : message);

    return (
        <View role="alert" className={`gap-3 rounded-card p-3.5 ${className}`}>
            <View className="flex-row gap-2.5">
                <Icon name={icon} color={color} />
                <View className="flex-1 gap-0.5">
                    {title !== undefined && <AppText variant="detailStrong">{title}</AppText>}
                    <AppText variant="detail">{message}</AppText>
                </View>
            </View>
            {action && <Button variant="secondary" label={action.label} onPress={action.onPress} />}
        </View>
    );
}
