import { screen } from "@testing-library/react-native";

import { SETTINGS_KEY } from "@/storage/settings/settings-storage";

import { pressButton } from "../../../test/support/interactions";
import { mountRoot } from "../../../test/support/render-app";
import { createTestDevice } from "../../../test/support/test-device";

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, "error").mockImplementation(() => undefined));
afterEach(() => jest.mocked(console.error).mockRestore());

test("settings that could not be read are intact after a retry", async () => {
    const { services } = await createTestDevice({ tabOrder: ["idioms"] });
    services.keyValueStore.shouldFailReads = true;
    mountRoot(services);
    await screen.findByText("Something went wrong");

    services.keyValueStore.shouldFailReads = false;
    await pressButton("Try again");

    expect(await screen.findByRole("tab", { name: "Idioms" })).toBeSelected();
});

test("corrupt settings are replaced only after the user agrees", async () => {
    const { services } = await createTestDevice();
    services.keyValueStore.values.set(SETTINGS_KEY, '{"themeId":');
    mountRoot(services);
    await screen.findByText("Your settings can’t be read");
    expect(services.keyValueStore.values.get(SETTINGS_KEY)).toBe('{"themeId":');

    await pressButton("Use default settings");

    expect(await screen.findByTestId("home-tabs")).toBeOnTheScreen();
});
