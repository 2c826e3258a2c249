import { useTranslation } from "react-i18next";

import { useShowToast } from "@/context/toast-context";
import { useSyncTask } from "@/hooks/settings/use-sync-task";
import { useInterfaceLanguage } from "@/hooks/use-interface-language";
import { useSetting } from "@/hooks/use-settings";
import { syncNotifications } from "@/tasks/sync-notifications";

/** Keeps the scheduled word-of-the-day notifications consistent with the settings. */
export default function NotificationSync(): null {
    const { t } = useTranslation("settings");
    const showToast = useShowToast();
    const inputKey = JSON.stringify([useSetting("wodNotify"), useSetting("wodTime"), useInterfaceLanguage()]);

    useSyncTask(syncNotifications, inputKey, () => showToast({ message: t("notifications.failed") }));
    return null;
}
