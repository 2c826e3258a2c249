import { screen } from "@testing-library/react-native";

import { enterText, pressButton } from "../../../test/support/interactions";
import { renderApp } from "../../../test/support/render-app";
import { saveTestEntry } from "../../../test/support/save-test-entry";
import { openSettingsScreen, renderSettingsScreen } from "../../../test/support/settings-interactions";
import { createTestDevice } from "../../../test/support/test-device";

const OWN_ROW = "brblošiť, Verb, grumble";
const OVERRIDE_ROW = "house, Noun · Edited, barak";

async function renderEntries(extraEntryCount = 0) {
    const { services, databases } = await createTestDevice();
    await saveTestEntry(databases.user, { lang: "sk", headword: "brblošiť", pos: "verb", meanings: ["grumble"] });
    await saveTestEntry(databases.user, { lang: "en", headword: "house", meanings: ["barak"] });
    for (let index = 0; index < extraEntryCount; index += 1) {
        await saveTestEntry(databases.user, { lang: "en", headword: `word ${index}`, meanings: ["slovo"] });
    }
    await renderApp(services);
    await openSettingsScreen("Custom word list");
}

test("an empty list says what it collects", async () => {
    await renderSettingsScreen("Custom word list");

    expect(await screen.findByText("No words of your own yet")).toBeOnTheScreen();
});

test("a row opens its entry", async () => {
    await renderEntries();

    await pressButton(OVERRIDE_ROW);

    expect(await screen.findByRole("heading", { name: "house" })).toBeOnTheScreen();
});

test("an added word is listed on return", async () => {
    await renderEntries();

    await pressButton("Add a word");
    await enterText("Word", "snackrifice");
    await enterText("Meanings", "obetovaná desiata");
    await pressButton("Save");
    await pressButton("Back");

    expect(await screen.findByText("3 entries")).toBeOnTheScreen();
});

test("an edited meaning is listed on return", async () => {
    await renderEntries();

    await pressButton("Edit house");
    await enterText("Meanings", "chalupa");
    await pressButton("Save");
    await pressButton("Back");

    expect(await screen.findByLabelText("house, Noun · Edited, chalupa")).toBeOnTheScreen();
});

test.each([
    ["Delete brblošiť", "Delete", OVERRIDE_ROW],
    ["Reset house to the original", "Reset", OWN_ROW],
])("%s removes that row alone after a confirmation", async (buttonName, confirmLabel, remainingRow) => {
    await renderEntries();

    await pressButton(buttonName);
    await pressButton(confirmLabel);

    expect(await screen.findByText("1 entry")).toBeOnTheScreen();
    expect(screen.getByLabelText(remainingRow)).toBeOnTheScreen();
});

test.each([
    ["a headword, ignoring case and diacritics", "LOSIT"],
    ["a meaning", "grumb"],
])("the search field matches %s", async (_description, query) => {
    await renderEntries();

    await enterText("Search your words", query);

    expect(await screen.findByText("1 entry")).toBeOnTheScreen();
    expect(screen.getByLabelText(OWN_ROW)).toBeOnTheScreen();
});

test("a list of 500 entries mounts only its first rows", async () => {
    await renderEntries(498);

    await screen.findByText("500 entries");

    expect(screen.getAllByLabelText(/^Edit /).length).toBeLessThan(50);
});
