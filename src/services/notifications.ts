import type { NotificationResponse } from "expo-notifications";

import { nativePackages } from "@/services/native-packages";
import { type PermissionState, toPermissionState } from "@/services/permission";
import type { Unsubscribe } from "@/services/subscription";

/** A notification shown at or soon after `date`. `url` is the deep link that a tap reports. */
export type DatedNotification = { id: string; date: Date; title: string; body: string; url: string };

/** `channelName` is the translated name under which system settings list these notifications. */
export type Notifications = {
    getPermission(): Promise<PermissionState>;
    requestPermission(channelName: string): Promise<PermissionState>;
    /** Replaces all pending notifications with `schedule`. An empty schedule cancels them. */
    replaceSchedule(schedule: DatedNotification[], channelName: string): Promise<void>;
    /** Reports each tap once, starting with the one that launched the app. */
    subscribeToTaps(listener: (url: string) => void): Unsubscribe;
};

const CHANNEL_ID = "word-of-the-day";

/** Creates the service that schedules local notifications. */
export function createNotifications(): Notifications {
    const notifications = nativePackages.loadNotifications();
    let lastReplacement: Promise<unknown> = Promise.resolve();

    notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: false,
            shouldSetBadge: false,
        }),
    });

    async function createChannel(name: string): Promise<void> {
        const importance = notifications.AndroidImportance.DEFAULT;
        await notifications.setNotificationChannelAsync(CHANNEL_ID, { name, importance });
    }

    async function writeSchedule(schedule: DatedNotification[], channelName: string): Promise<void> {
        await createChannel(channelName);
        await notifications.cancelAllScheduledNotificationsAsync();
        for (const { id, date, title, body, url } of schedule) {
            await notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, data: { url } },
                trigger: { type: notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
            });
        }
    }

    return {
        getPermission: async () => toPermissionState(await notifications.getPermissionsAsync()),
        async requestPermission(channelName) {
            // Android 13 shows the prompt only after a channel exists.
            await createChannel(channelName);
            return toPermissionState(await notifications.requestPermissionsAsync());
        },
        replaceSchedule(schedule, channelName) {
            // Interleaved replacements would leave notifications of the earlier schedule behind.
            const replacement = lastReplacement.then(() => writeSchedule(schedule, channelName));
            lastReplacement = Promise.allSettled([replacement]);
            return replacement;
        },
        subscribeToTaps(listener) {
            function handleResponse(response: NotificationResponse | null): void {
                const url = response?.notification.request.content.data?.url;
                if (typeof url === "string") {
                    notifications.clearLastNotificationResponse();
                    listener(url);
                }
            }
            const subscription = notifications.addNotificationResponseReceivedListener(handleResponse);
            handleResponse(notifications.getLastNotificationResponse());
            return () => subscription.remove();
        },
    };
}
