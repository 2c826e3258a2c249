import { fireEventAsync, screen } from "@testing-library/react-native";

import { readSettings } from "@/storage/settings/settings-storage";
import { SWATCH_COLORS } from "@/styles/swatches";
import { THEMES } from "@/styles/themes";

import {
    getHomeTabLabels,
    performAccessibilityAction,
    pressButton,
    pressControl,
} from "../../../test/support/interactions";
import { restartApp } from "../../../test/support/render-app";
import { renderSettingsScreen, selectOption } from "../../../test/support/settings-interactions";

function getPreviewText() {
    return screen.getAllByText("dom, budova")[0];
}

test("a theme applies at once, shows its name and is stored", async () => {
    const { services } = await renderSettingsScreen("Display");

    await pressControl("radio", "Sepia");

    expect(screen.getByText("Theme · Sepia")).toBeOnTheScreen();
    expect(getPreviewText()).toHaveStyle({ color: THEMES.sepia.light.foreground });
    expect(await readSettings(services.keyValueStore)).toMatchObject({ themeId: "sepia" });
});

test("selecting Dark darkens the app and stops following the device", async () => {
    await renderSettingsScreen("Display");

    await selectOption("Light or dark", "Dark");

    expect(getPreviewText()).toHaveStyle({ color: THEMES.danube.dark.foreground });
    expect(screen.getByRole("switch", { name: "Follow device dark mode" })).not.toBeChecked();
});

test("the font size follows the slider and stops at 28", async () => {
    await renderSettingsScreen("Display");
    await pressButton("Font size, 16");

    await fireEventAsync(screen.getByLabelText("Font size"), "valueChange", 27);
    await pressButton("Increase: Font size");

    expect(getPreviewText()).toHaveStyle({ fontSize: 28 });
    expect(screen.getByRole("button", { name: "Increase: Font size" })).toBeDisabled();
});

test("a readable font color applies without a note", async () => {
    await renderSettingsScreen("Display");

    await selectOption("Font color", "Blue");

    expect(getPreviewText()).toHaveStyle({ color: SWATCH_COLORS.blue });
    expect(screen.queryByText(/stays readable/)).not.toBeOnTheScreen();
});

test("white text on a white background is darkened, with a note", async () => {
    await renderSettingsScreen("Display", { fontColor: "#ffffff" });

    expect(getPreviewText()).not.toHaveStyle({ color: "#ffffff" });
    expect(screen.getByText(/^Your font color is shown darker/)).toBeOnTheScreen();
});

test("a custom background decides the color scheme until it is reset", async () => {
    await renderSettingsScreen("Display", { background: SWATCH_COLORS.navy });
    expect(screen.getByText(/^Your background keeps the app dark/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Follow device dark mode" })).toBeDisabled();

    await pressButton("Background, Navy");
    await pressButton("Reset");
    await pressButton("Done");

    expect(screen.getByRole("switch", { name: "Follow device dark mode", checked: true })).toBeEnabled();
    expect(getPreviewText()).toHaveStyle({ color: THEMES.danube.light.foreground });
});

test("a screen reader mixes a color from white with sliders named in the interface language", async () => {
    await renderSettingsScreen("Display");
    await selectOption("App language", "Slovenčina");
    await pressButton("Pozadie, Podľa motívu");

    for (const [name, actionName] of Object.entries({ Odtieň: "increment", Sýtosť: "increment", Jas: "decrement" })) {
        const slider = screen.getByRole("slider", { name });
        await performAccessibilityAction(slider, actionName);
    }

    expect(screen.getByRole("button", { name: "Pozadie, #E6D4CF" })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/slider/i)).not.toBeOnTheScreen();
});

test("the search field takes focus at the next start once the keyboard switch is on", async () => {
    const { services } = await renderSettingsScreen("Display");

    await pressControl("switch", "Open keyboard at start");
    await restartApp(services);

    expect(screen.getByLabelText("Search the dictionary")).toHaveProp("autoFocus", true);
});

test("a failed write rolls the switch back and shows an error", async () => {
    const { services } = await renderSettingsScreen("Display");
    services.keyValueStore.shouldFailWrites = true;

    await pressControl("switch", "Open keyboard at start");

    expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByRole("switch", { name: "Open keyboard at start" })).not.toBeChecked();
});

test("a new tab order shows on Home without a restart", async () => {
    await renderSettingsScreen("Display");
    await pressButton("Tab order");

    await pressButton("Move Words down");
    await pressButton("Back");
    await pressButton("Back");
    await pressControl("tab", "Dictionary");

    expect(getHomeTabLabels().slice(0, 3)).toEqual(["Important", "Words", "History"]);
});

test("the original tab order can be restored", async () => {
    await renderSettingsScreen("Display", { tabOrder: ["verbs"] });
    await pressButton("Tab order");

    await pressButton("Restore the original order");

    expect(screen.getByLabelText("Verbs, 6 of 7")).toBeOnTheScreen();
});

test("the interface language changes at once", async () => {
    await renderSettingsScreen("Display");

    await selectOption("App language", "Slovenčina");

    expect(await screen.findByRole("heading", { name: "Zobrazenie" })).toBeOnTheScreen();
});
