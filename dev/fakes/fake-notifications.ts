import type { DatedNotification, Notifications } from "@/services/notifications";

import { createEmitter } from "./emitter";
import { answerPermissionPrompt, type PermissionControls } from "./fake-permission";
import { simulateFailure } from "./simulate-failure";

export type FakeNotifications = Notifications &
    PermissionControls & {
        schedule: DatedNotification[];
        /** The URL of the notification that launched the app. The first subscriber consumes it. */
        launchUrl: string | null;
        shouldFail: boolean;
        tapNotification(url: string): void;
    };

/** Creates notifications that record the schedule and show nothing. */
export function createFakeNotifications(): FakeNotifications {
    const taps = createEmitter<string>();
    const fake: FakeNotifications = {
        permission: "undetermined",
        permissionResponse: "granted",
        schedule: [],
        launchUrl: null,
        shouldFail: false,
        tapNotification: taps.emit,
        getPermission: async () => fake.permission,
        requestPermission: async () => answerPermissionPrompt(fake),
        async replaceSchedule(schedule) {
            simulateFailure(fake.shouldFail, "notifications.replaceSchedule");
            fake.schedule = schedule;
        },
        subscribeToTaps(listener) {
            if (fake.launchUrl) {
                listener(fake.launchUrl);
                fake.launchUrl = null;
            }
            return taps.subscribe(listener);
        },
    };
    return fake;
}
