import { createNotifications } from "@/services/notifications";

const scheduledIds = new Set<string>();
let lastResponse: unknown;

const mockNotifications = {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: async () => scheduledIds.clear(),
    scheduleNotificationAsync: async ({ identifier }: { identifier: string }) => scheduledIds.add(identifier),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
};

jest.mock("expo-notifications", () => mockNotifications);

function createSchedule(ids: string[]) {
    return ids.map((id) => ({ id, date: new Date(0), title: "house", body: "dom", url: "slovko://learn" }));
}

test("the later of two concurrent schedules replaces the earlier one completely", async () => {
    const service = createNotifications();
    await Promise.all([
        service.replaceSchedule(createSchedule(["a", "b", "c"]), "Channel"),
        service.replaceSchedule(createSchedule(["d"]), "Channel"),
    ]);
    expect([...scheduledIds]).toEqual(["d"]);
});

test("a failed replacement does not block the next one", async () => {
    const service = createNotifications();
    mockNotifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error("Unavailable"));
    await expect(service.replaceSchedule(createSchedule(["a"]), "Channel")).rejects.toThrow("Unavailable");
    await service.replaceSchedule(createSchedule(["b"]), "Channel");
    expect([...scheduledIds]).toEqual(["b"]);
});

test("reports the tap that launched the app only once", () => {
    lastResponse = { notification: { request: { content: { data: { url: "slovko://learn" } } } } };
    const service = createNotifications();
    const listener = jest.fn();
    service.subscribeToTaps(listener);
    service.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([["slovko://learn"]]);
});

test.each([
    ["granted", true, "granted"],
    ["undetermined", true, "undetermined"],
    ["denied", true, "denied"],
    ["denied", false, "blocked"],
])("maps status %s with canAskAgain %p to %s", async (status, canAskAgain, expected) => {
    mockNotifications.getPermissionsAsync.mockResolvedValue({ status, canAskAgain, granted: status === "granted" });
    await expect(createNotifications().getPermission()).resolves.toBe(expected);
});
