import { createNotifications } from "@/services/notifications";

const PAST_DATE = new Date("2000-01-01");
const FUTURE_DATE = new Date("2999-01-01");

const pendingRequests = new Map<string, object>();
let lastResponse: unknown;

const mockNotifications = {
    AndroidImportance: {},
    SchedulableTriggerInputTypes: {},
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [...pendingRequests.values()],
    cancelScheduledNotificationAsync: async (identifier: string) => pendingRequests.delete(identifier),
    scheduleNotificationAsync: jest.fn(async (request) => pendingRequests.set(request.identifier, request)),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => (lastResponse = null),
};

jest.mock("expo-notifications", () => mockNotifications);

beforeEach(() => pendingRequests.clear());

function replaceSchedule(datesById: Record<string, Date>) {
    const content = { title: "house", body: "dom", url: "slovko://learn" };
    const schedule = Object.entries(datesById).map(([id, date]) => ({ id, date, ...content }));
    return createNotifications().replaceSchedule(schedule, "Channel");
}

test("a new schedule replaces the future notifications and keeps an undelivered one", async () => {
    await replaceSchedule({ undelivered: PAST_DATE, obsolete: FUTURE_DATE });
    await replaceSchedule({ next: FUTURE_DATE });
    expect([...pendingRequests.keys()]).toEqual(["undelivered", "next"]);
});

test("an empty schedule also cancels an undelivered notification", async () => {
    await replaceSchedule({ undelivered: PAST_DATE, next: FUTURE_DATE });
    await replaceSchedule({});
    expect(pendingRequests.size).toBe(0);
});

test("an interrupted replacement keeps the notifications that it has not overwritten", async () => {
    await replaceSchedule({ first: FUTURE_DATE, second: FUTURE_DATE });
    mockNotifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error("Unavailable"));
    await expect(replaceSchedule({ first: FUTURE_DATE, second: FUTURE_DATE })).rejects.toThrow("Unavailable");
    expect([...pendingRequests.keys()]).toEqual(["first", "second"]);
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
