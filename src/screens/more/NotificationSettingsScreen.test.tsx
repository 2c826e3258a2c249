import { act, screen, waitFor } from "@testing-library/react-native";

import { mockAppState } from "../../../test/support/app-state";
import { pressButton, pressControl } from "../../../test/support/interactions";
import { renderApp } from "../../../test/support/render-app";
import { renderSettingsScreen } from "../../../test/support/settings-interactions";
import { createTestDevice } from "../../../test/support/test-device";

const BANNER_TITLE = "Notifications aren’t allowed";

const setAppState = mockAppState();

test("turning the notification on requests the permission and schedules 30 days", async () => {
    const { services } = await renderSettingsScreen("Notifications");

    await pressControl("switch", "Daily notification");

    await waitFor(() => expect(services.notifications.schedule).toHaveLength(30));
    expect(services.notifications.permission).toBe("granted");
    expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen();
});

test("a new time is scheduled even if the user leaves the app at once", async () => {
    const { services } = await renderSettingsScreen("Notifications", { wodNotify: true });
    services.timePicker.nextTime = "19:30";

    await pressButton("Time, 08:00");
    await setAppState("background");

    expect(services.notifications.schedule[0].date).toEqual(new Date("2026-03-18T19:30"));
});

test("cancelling the time picker keeps the time", async () => {
    const { services } = await renderSettingsScreen("Notifications", { wodNotify: true });

    await pressButton("Time, 08:00");

    expect(services.timePicker.initialTimes).toEqual(["08:00"]);
    expect(screen.getByRole("button", { name: "Time, 08:00" })).toBeOnTheScreen();
});

test("a failure to schedule is shown", async () => {
    const { services } = await renderSettingsScreen("Notifications");
    services.notifications.shouldFail = true;

    await pressControl("switch", "Daily notification");

    expect(await screen.findByText("Couldn’t update the daily notification.")).toBeOnTheScreen();
});

test("a denied permission shows a banner until it is granted in system settings", async () => {
    const { services } = await renderSettingsScreen("Notifications");
    services.notifications.permissionResponse = "blocked";
    await pressControl("switch", "Daily notification");
    await screen.findByText(BANNER_TITLE);

    await pressButton("Open settings");
    expect(services.linking.appSettingsOpenCount).toBe(1);
    await setAppState("background");
    services.notifications.permission = "granted";
    await setAppState("active");

    await waitFor(() => expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen());
});

test("a notification that is on before any prompt offers the prompt", async () => {
    await renderSettingsScreen("Notifications", { wodNotify: true });

    await pressButton("Allow notifications");

    await waitFor(() => expect(screen.queryByText(BANNER_TITLE)).not.toBeOnTheScreen());
});

test("the card on Home can be hidden", async () => {
    await renderSettingsScreen("Notifications");
    const card = await screen.findByLabelText(/^Word of the day: /, { includeHiddenElements: true });

    await pressControl("switch", "Show in the Dictionary");

    expect(card).not.toBeOnTheScreen();
});

test("today's notification names the word on Home's card, and a tap opens its entry", async () => {
    const { services } = await createTestDevice({ wodNotify: true, wodTime: "19:30" });
    await renderApp(services);
    await waitFor(() => expect(services.notifications.schedule).toHaveLength(30));
    const [{ title, url }] = services.notifications.schedule;
    expect(await screen.findByLabelText(`${title},`, { exact: false })).toBeOnTheScreen();

    await act(async () => services.notifications.tapNotification(url));

    expect(await screen.findByRole("heading", { name: title.replace("Word of the day: ", "") })).toBeOnTheScreen();
});
