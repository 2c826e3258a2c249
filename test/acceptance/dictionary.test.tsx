import { screen, within } from "@testing-library/react-native";

import { listUserEntries } from "@/storage/user/user-entry-storage";

import { enterText, openEntry, pressButton, pressControl, searchDictionary } from "../support/interactions";
import { renderApp } from "../support/render-app";
import { createTestDevice } from "../support/test-device";

async function returnToHomeTab(name: string) {
    await pressButton("Back");
    await pressButton("Clear text");
    await pressControl("tab", name);
}

describe("a fresh install without a network", () => {
    beforeEach(async () => {
        const { services } = await createTestDevice();
        services.network.isConnected = false;
        await renderApp(services);
        await openEntry("house");
    });

    test("shows the Slovak meanings of an English noun", () => {
        expect(screen.getByText("English")).toBeOnTheScreen();
        expect(screen.getByRole("heading", { name: "Noun" })).toBeOnTheScreen();
        expect(screen.getAllByRole("link")[0]).toHaveAccessibleName("dom");
    });

    test("has one history item after one entry was opened", async () => {
        await returnToHomeTab("History");

        const history = within(await screen.findByTestId("history-list"));
        expect(history.getAllByRole("button", { name: /from history$/ })).toHaveLength(1);
        expect(history.getByText("house")).toBeOnTheScreen();
    });
});

test("detects a word with diacritics as Slovak without a network call", async () => {
    const { services } = await createTestDevice();
    const detectLanguage = jest.spyOn(services.online, "detectLanguage");
    await renderApp(services);

    const suggestions = await searchDictionary("čas");

    expect(await suggestions.findByLabelText(/^čas, time/)).toHaveTextContent(/SK$/);
    expect(await screen.findByRole("radio", { name: "Browse Slovak words", checked: true })).toBeOnTheScreen();
    expect(detectLanguage).not.toHaveBeenCalled();
});

describe("the star on an entry", () => {
    beforeEach(async () => {
        await renderApp((await createTestDevice()).services);
        await openEntry("house");
        await pressButton("Add to favorites");
        await screen.findByRole("button", { name: "Remove from favorites" });
    });

    test("adds the word to the Favorites tab", async () => {
        await returnToHomeTab("Favorites");

        expect(within(await screen.findByTestId("favorites-list")).getByText("house")).toBeOnTheScreen();
    });

    test("removes the word when it is pressed again", async () => {
        await pressButton("Remove from favorites");
        await returnToHomeTab("Favorites");

        expect(await screen.findByText("Tap the star on a word")).toBeOnTheScreen();
    });
});

test("blocks saving a word without a meaning, with the error on the Meanings field", async () => {
    const { services, databases } = await createTestDevice();
    await renderApp(services);

    await pressButton("Add a word");
    await enterText("Word", "brblať");
    await pressButton("Save");

    expect(await screen.findByText("Add at least one meaning.")).toBeOnTheScreen();
    expect(screen.getByHintText("Add at least one meaning.")).toBe(screen.getByLabelText("Meanings"));
    expect(await listUserEntries(databases.user)).toEqual([]);
});
