import { screen, waitFor } from "@testing-library/react-native";

import InstantWindowApp from "@/InstantWindowApp";

import { SAMPLE_SUBTITLES } from "../../dev/fakes/sample-subtitles";
import { openFile } from "../support/file-translator";
import { pressButton, pressControl } from "../support/interactions";
import { mountRoot, renderApp } from "../support/render-app";
import { openSettingsScreen } from "../support/settings-interactions";
import { createTestDevice } from "../support/test-device";

test("refuses a subtitle file over 2 MB without reading it", async () => {
    const { services } = await createTestDevice();
    await renderApp(services);

    await openFile(services, "film.srt", SAMPLE_SUBTITLES.padEnd(2_097_153, "\n"));

    expect(await screen.findByText("File too large")).toBeOnTheScreen();
    expect(services.filePicker.readCount).toBe(0);
});

async function enableBubble(shouldGrantPermission: boolean) {
    const { services } = await createTestDevice();
    services.bubble.shouldGrantPermission = shouldGrantPermission;
    await renderApp(services);
    await openSettingsScreen("Display");
    await pressControl("switch", "Floating bubble");
    return services;
}

test("shows the meaning of a copied word in the Instant Window after a tap on the bubble", async () => {
    const services = await enableBubble(true);
    await waitFor(() => expect(services.bubble.isVisible).toBe(true));
    screen.unmount();

    services.clipboard.text = "book";
    await services.instantWindow.sendClipboard();
    mountRoot(services, InstantWindowApp);

    expect(await screen.findByRole("heading", { name: "book" })).toBeOnTheScreen();
    expect(screen.getByTestId("instant-window")).toHaveTextContent(/kniha/);
});

test("turns the bubble's switch back off and links to system settings when the permission is refused", async () => {
    const services = await enableBubble(false);

    await pressButton("Open settings");

    expect(screen.getByRole("switch", { name: "Floating bubble" })).not.toBeChecked();
    expect(services.bubble.isVisible).toBe(false);
    expect(services.linking.appSettingsOpenCount).toBe(1);
});
