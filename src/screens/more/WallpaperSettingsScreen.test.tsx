import { screen, waitFor } from "@testing-library/react-native";

import { SWATCH_COLORS } from "@/styles/swatches";

import { mockAppState } from "../../../test/support/app-state";
import { openEntry, pressButton } from "../../../test/support/interactions";
import { restartApp } from "../../../test/support/render-app";
import { renderSettingsScreen, selectOption } from "../../../test/support/settings-interactions";

const setAppState = mockAppState();

test("each setting reaches the wallpaper", async () => {
    const { services } = await renderSettingsScreen("Wallpaper");

    await pressButton("Increase: Font size");
    await selectOption("New word every", "3 hours");
    await selectOption("Background", "Cream");

    const expectedContent = { fontSize: 38, intervalMinutes: 180, backgroundColor: SWATCH_COLORS.cream };
    await waitFor(() => expect(services.wallpaper.content).toMatchObject(expectedContent));
});

test("a tap on the preview shows the wallpaper's next word", async () => {
    const { services } = await renderSettingsScreen("Wallpaper");
    await waitFor(() => expect(services.wallpaper.content).not.toBeNull());

    await pressButton(/^Preview: /);

    expect(screen.getByText(services.wallpaper.content!.words[1].meaning)).toBeOnTheScreen();
});

test("an empty list is explained", async () => {
    await renderSettingsScreen("Wallpaper");

    await selectOption("Word list", "Favorites");

    expect(await screen.findByText(/uses important words for now/)).toBeOnTheScreen();
});

test("a new favorite is on the wallpaper when the user leaves the app", async () => {
    const { services } = await renderSettingsScreen("Wallpaper");
    await selectOption("Word list", "Favorites");
    await restartApp(services);
    await openEntry("house");
    await pressButton("Add to favorites");

    await setAppState("background");

    expect(services.wallpaper.content?.words).toMatchObject([{ headword: "house" }]);
});

test.each([
    [true, "This is your current wallpaper."],
    [false, "This phone doesn’t support live wallpapers."],
])("setting the wallpaper with isSupported = %s says: %s", async (isSupported, expectedMessage) => {
    const { services } = await renderSettingsScreen("Wallpaper");
    services.wallpaper.isSupported = isSupported;

    await pressButton("Set as wallpaper");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
