import { useTranslation } from "react-i18next";

import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import { useDeviceState } from "@/hooks/settings/use-device-state";
import type { PermissionState } from "@/services/permission";

type NotificationPermission = { permission: PermissionState | undefined; requestPermission: () => Promise<void> };

/** Returns the notification permission, undefined until it is read, and a function that shows the system's prompt. */
export function useNotificationPermission(): NotificationPermission {
    const { t } = useTranslation(["settings", "dictionary"]);
    const { notifications } = useServices();
    const showToast = useShowToast();
    const query = useDeviceState("notification-permission", () => notifications.getPermission());

    async function requestPermission(): Promise<void> {
        await notifications
            .requestPermission(t("dictionary:wordOfDay"))
            .catch(() => showToast({ message: t("notifications.failed") }));
        await query.refetch();
    }

    return { permission: query.data, requestPermission };
}
