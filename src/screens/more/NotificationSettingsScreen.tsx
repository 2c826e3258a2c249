import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import SettingsRow from "@/components/controls/SettingsRow";
import SwitchRow from "@/components/controls/SwitchRow";
import NotificationPermissionBanner from "@/components/settings/NotificationPermissionBanner";
import SettingSwitchRow from "@/components/settings/SettingSwitchRow";
import RowGroup from "@/components/ui/RowGroup";
import Screen from "@/components/ui/Screen";
import ScreenScrollView from "@/components/ui/ScreenScrollView";
import Section from "@/components/ui/Section";
import { useServices } from "@/context/runtime-context";
import { useShowToast } from "@/context/toast-context";
import { useNotificationPermission } from "@/hooks/settings/use-notification-permission";
import { useSetting, useUpdateSettings } from "@/hooks/use-settings";

/** Where and when the word of the day appears. */
export default function NotificationSettingsScreen(): ReactNode {
    const { t } = useTranslation(["settings", "dictionary"]);
    const { timePicker } = useServices();
    const wodNotify = useSetting("wodNotify");
    const wodTime = useSetting("wodTime");
    const updateSettings = useUpdateSettings();
    const showToast = useShowToast();
    const { requestPermission } = useNotificationPermission();

    // The setting stays on after a refusal, so that granting the permission in system settings is the only step left.
    async function handleNotifyChange(value: boolean): Promise<void> {
        if (value) {
            await requestPermission();
        }
        await updateSettings({ wodNotify: value });
    }

    function handleTimePress(): void {
        timePicker.pickTime(wodTime).then(
            (time) => time !== null && updateSettings({ wodTime: time }),
            () => showToast({ message: t("notifications.timeFailed") }),
        );
    }

    return (
        <Screen title={t("notifications.title")}>
            <ScreenScrollView>
                <NotificationPermissionBanner />
                <Section
                    title={t("dictionary:wordOfDay")}
                    footnote={wodNotify ? t("notifications.timeHint") : undefined}
                >
                    <RowGroup>
                        <SettingSwitchRow
                            settingKey="wodHome"
                            icon="today-outline"
                            label={t("notifications.onHome")}
                            description={t("notifications.onHomeHint")}
                        />
                        <SwitchRow
                            icon="notifications-outline"
                            label={t("notifications.notify")}
                            description={t("notifications.notifyHint")}
                            value={wodNotify}
                            onChange={handleNotifyChange}
                        />
                        <SettingsRow
                            icon="time-outline"
                            label={t("notifications.time")}
                            value={wodTime}
                            isDisabled={!wodNotify}
                            onPress={handleTimePress}
                        />
                    </RowGroup>
                </Section>
            </ScreenScrollView>
        </Screen>
    );
}
