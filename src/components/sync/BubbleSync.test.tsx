import { act, screen, waitFor } from "@testing-library/react-native";

import { mockAppState } from "../../../test/support/app-state";
import { pressButton, pressControl } from "../../../test/support/interactions";
import { restartApp } from "../../../test/support/render-app";
import { openSettingsScreen, renderSettingsScreen } from "../../../test/support/settings-interactions";

const setAppState = mockAppState();

function findSwitch(checked: boolean) {
    return screen.findByRole("switch", { name: "Floating bubble", checked });
}

async function renderWithBubble() {
    const { services } = await renderSettingsScreen("Display");
    await pressControl("switch", "Floating bubble");
    await findSwitch(true);
    await waitFor(() => expect(services.bubble.isVisible).toBe(true));
    return services;
}

test("the bubble and its switch stay on after a restart", async () => {
    const services = await renderWithBubble();

    await restartApp(services);
    await openSettingsScreen("Display");

    expect(await findSwitch(true)).toBeOnTheScreen();
    expect(services.bubble.isVisible).toBe(true);
});

test("turning the switch off hides the bubble", async () => {
    const services = await renderWithBubble();

    await pressControl("switch", "Floating bubble");

    await waitFor(() => expect(services.bubble.isVisible).toBe(false));
});

test("dismissing the bubble turns the switch off", async () => {
    const services = await renderWithBubble();

    await act(async () => services.bubble.dismiss());

    expect(await findSwitch(false)).toBeOnTheScreen();
});

test("a permission revoked in the background turns the switch off", async () => {
    const services = await renderWithBubble();

    await setAppState("background");
    services.bubble.isPermitted = false;
    await setAppState("active");

    expect(await findSwitch(false)).toBeOnTheScreen();
});

test.each([true, false])("a failed write leaves the bubble and its switch at %s", async (wasOn) => {
    const services = wasOn ? await renderWithBubble() : (await renderSettingsScreen("Display")).services;
    services.keyValueStore.shouldFailWrites = true;

    await pressControl("switch", "Floating bubble");

    await screen.findByText(/^Couldn’t save/);
    expect(await findSwitch(wasOn)).toBeOnTheScreen();
    expect(services.bubble.isVisible).toBe(wasOn);
});

test("the link to system settings is removed once the permission is granted there", async () => {
    const { services } = await renderSettingsScreen("Display");
    services.bubble.shouldGrantPermission = false;
    await pressControl("switch", "Floating bubble");

    await pressButton("Open settings");
    await setAppState("background");
    services.bubble.isPermitted = true;
    await setAppState("active");

    expect(services.linking.appSettingsOpenCount).toBe(1);
    await waitFor(() => expect(screen.queryByText("Open settings")).not.toBeOnTheScreen());
});
