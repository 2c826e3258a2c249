import { screen } from "@testing-library/react-native";

import { pressButton } from "../test/support/interactions";
import { mountRoot, renderApp } from "../test/support/render-app";
import { createTestDevice } from "../test/support/test-device";

test("starts after a retry when the databases fail to open once", async () => {
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, "error").mockImplementation();
    const { services } = await createTestDevice();
    jest.spyOn(services, "openDatabases").mockRejectedValueOnce(new Error("disk full"));
    mountRoot(services);

    await pressButton("Try again");

    expect(await screen.findByLabelText("Search the dictionary")).toBeOnTheScreen();
    consoleError.mockRestore();
});

test("follows the device's language", async () => {
    const { services } = await createTestDevice();
    services.locale.languageCodes = ["sk"];

    await renderApp(services);

    expect(screen.getByLabelText("Hľadať v slovníku")).toBeOnTheScreen();
});

test("opens the entry that the launch URL names", async () => {
    const { services } = await createTestDevice();
    services.linking.initialUrl = "slovko://word/sk/%C4%8Das";

    mountRoot(services);

    expect(await screen.findByRole("heading", { name: "čas" })).toBeOnTheScreen();
});
