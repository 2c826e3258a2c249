import { parseDeepLink } from "@/domain/links/deep-link";
import { getWordOfDay, recordWordOfDay } from "@/storage/user/word-of-day-storage";
import { syncNotifications } from "@/tasks/sync-notifications";
import { toDateKey } from "@/utils/date";

import { loadHeadlessRuntime } from "../../test/support/test-device";

test("schedules a different word at wodTime on each of the next 30 days", async () => {
    const { runtime, services } = await loadHeadlessRuntime({ wodNotify: true, wodTime: "19:30" });

    await syncNotifications(runtime);

    const { schedule } = services.notifications;
    expect(new Set(schedule.map(({ title }) => title)).size).toBe(30);
    expect([schedule[0].date, schedule[29].date]).toEqual([new Date("2026-03-18T19:30"), new Date("2026-04-16T19:30")]);
});

test("each notification links to the word of its day", async () => {
    const { runtime, services, databases } = await loadHeadlessRuntime({ wodNotify: true });

    await syncNotifications(runtime);

    expect.assertions(30);
    for (const { date, url } of services.notifications.schedule) {
        expect(parseDeepLink(url)).toEqual({ target: "word", word: await getWordOfDay(databases, toDateKey(date)) });
    }
});

test("a recorded word is announced with its meanings in the interface language", async () => {
    const { runtime, services, databases } = await loadHeadlessRuntime({ wodNotify: true, interfaceLanguage: "sk" });
    await recordWordOfDay(databases.user, "2026-03-19", { lang: "en", headword: "house" });

    await syncNotifications(runtime);

    expect(services.notifications.schedule[0]).toMatchObject({
        title: "Slovo dňa: house",
        body: expect.stringMatching(/^dom/),
    });
});

test("turning wodNotify off while a run is in progress leaves no notification", async () => {
    const { runtime, services } = await loadHeadlessRuntime({ wodNotify: true });

    const earlierRun = syncNotifications(runtime);
    await Promise.resolve();
    await Promise.all([
        runtime.settingsStore.updateSettings({ wodNotify: false }),
        syncNotifications(runtime),
        earlierRun,
    ]);

    expect(services.notifications.schedule).toEqual([]);
});

test("an unchanged schedule is not written again", async () => {
    const { runtime, services } = await loadHeadlessRuntime({ wodNotify: true });
    const replaceSchedule = jest.spyOn(services.notifications, "replaceSchedule");

    await syncNotifications(runtime);
    await syncNotifications(runtime);

    expect(replaceSchedule).toHaveBeenCalledTimes(1);
});

test("a failed run rejects and the next run writes the schedule", async () => {
    const { runtime, services } = await loadHeadlessRuntime({ wodNotify: true });
    services.notifications.shouldFail = true;
    await expect(syncNotifications(runtime)).rejects.toThrow("notifications.replaceSchedule");

    services.notifications.shouldFail = false;
    await syncNotifications(runtime);

    expect(services.notifications.schedule).toHaveLength(30);
});

test("a run three weeks later extends the schedule to 30 days again", async () => {
    const { runtime, services } = await loadHeadlessRuntime({ wodNotify: true });
    await syncNotifications(runtime);

    services.clock.setNow(new Date("2026-04-08T12:00"));
    await syncNotifications(runtime);

    expect(services.notifications.schedule).toHaveLength(30);
    expect(services.notifications.schedule[0].date).toEqual(new Date("2026-04-09T08:00"));
});
