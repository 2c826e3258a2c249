import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Banner from "@/components/ui/Banner";
import { useNotificationPermission } from "@/hooks/settings/use-notification-permission";
import { useSystemSettingsAction } from "@/hooks/settings/use-system-settings-action";
import { useSetting } from "@/hooks/use-settings";

/** Shown while the daily notification is on but Android would not display it. */
export default function NotificationPermissionBanner(): ReactNode {
    const { t } = useTranslation("settings");
    const wodNotify = useSetting("wodNotify");
    const { permission, requestPermission } = useNotificationPermission();
    const systemSettingsAction = useSystemSettingsAction();

    if (!wodNotify || permission === undefined || permission === "granted") {
        return null;
    }
    // A restored backup can turn the notification on before the permission was ever requested.
    const action =
        permission === "undetermined"
            ? { label: t("notifications.allow"), onPress: requestPermission }
            : systemSettingsAction;
    return (
        <Banner
            tone="error"
            title={t("notifications.deniedTitle")}
            message={t("notifications.denied")}
            action={action}
        />
    );
}
