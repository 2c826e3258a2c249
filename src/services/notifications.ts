import type { NotificationRequest, NotificationResponse } from "expo-notifications";

import { nativePackages } from "@/services/native-packages";
import { type PermissionState, toPermissionState } from "@/services/permission";
import type { Unsubscribe } from "@/services/subscription";

/** A notification shown at or soon after `date`. `url` is the deep link that a tap reports. */
export type DatedNotification = { id: string; date: Date; title: string; body: string; url: string };

/** `channelName` is the translated name under which system settings list these notifications. */
export type Notifications = {
    getPermission(): Promise<PermissionState>;
    requestPermission(channelName: string): Promise<PermissionState>;
    /**
     * Replaces the future notifications with `schedule`, and keeps one that is due but that Android has not delivered
     * yet. An empty schedule cancels all of them. Calls must not overlap.
     */
    replaceSchedule(schedule: DatedNotification[], channelName: string): Promise<void>;
    /** Reports each tap once, starting with the one that launched the app. */
    subscribeToTaps(listener: (url: string) => void): Unsubscribe;
};

const CHANNEL_ID = "word-of-the-day";

function isOverdue({ content }: NotificationRequest): boolean {
    return Number(content.data?.dueTimestamp) <= Date.now();
}

/** Creates the service that schedules local notifications. */
export function createNotifications(): Notifications {
    const notifications = nativePackages.loadNotifications();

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

    async function cancelObsoleteRequests(schedule: DatedNotification[]): Promise<void> {
        for (const request of await notifications.getAllScheduledNotificationsAsync()) {
            const isRetained = schedule.some(({ id }) => id === request.identifier) || isOverdue(request);
            if (schedule.length === 0 || !isRetained) {
                await notifications.cancelScheduledNotificationAsync(request.identifier);
            }
        }
    }

    async function replaceSchedule(schedule: DatedNotification[], channelName: string): Promise<void> {
        await createChannel(channelName);
        await cancelObsoleteRequests(schedule);
        // A request overwrites the one with its identifier, so a process that is killed in this loop loses no day.
        for (const { id, date, title, body, url } of schedule) {
            await notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, data: { url, dueTimestamp: date.getTime() } },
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
        replaceSchedule,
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
