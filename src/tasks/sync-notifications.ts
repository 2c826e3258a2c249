import type { Runtime } from "@/context/runtime";
import { createWordUrl } from "@/domain/links/deep-link";
import { listNotificationDates } from "@/domain/word-of-day/notification-dates";
import { i18n } from "@/i18n/i18n";
import type { DatedNotification } from "@/services/notifications";
import { getWordOfDay } from "@/storage/user/word-of-day-storage";
import { getWordSummaries } from "@/storage/words/word-summary-storage";
import { createSyncTask } from "@/tasks/create-sync-task";
import { toDateKey } from "@/utils/date";

async function createSchedule({ services, databases, settingsStore }: Runtime): Promise<DatedNotification[]> {
    const { wodNotify, wodTime } = settingsStore.getSettings();
    const dates = wodNotify ? listNotificationDates(services.clock.getNow(), wodTime) : [];
    const wordKeys = await Promise.all(dates.map((date) => getWordOfDay(databases, toDateKey(date))));
    const words = await getWordSummaries(databases, wordKeys);
    return words.map((word, index) => ({
        id: `word-of-day-${toDateKey(dates[index])}`,
        date: dates[index],
        title: i18n.t("notifications.messageTitle", { ns: "settings", headword: word.headword }),
        body: word.meanings.join(", "),
        url: createWordUrl(services.appInfo.scheme, "word", word),
    }));
}

/** Schedules the coming days' word-of-the-day notifications, or cancels them while `wodNotify` is off. */
export const syncNotifications = createSyncTask(createSchedule, ({ services }, schedule) =>
    services.notifications.replaceSchedule(schedule, i18n.t("wordOfDay", { ns: "dictionary" })),
);
