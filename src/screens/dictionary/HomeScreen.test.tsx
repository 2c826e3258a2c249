import { fireEventAsync, screen, waitFor, within } from "@testing-library/react-native";

import type { Settings } from "@/models/settings";

import {
    enterText,
    openEntry,
    pressButton,
    pressControl,
    SEARCH_LABEL,
    searchDictionary,
} from "../../../test/support/interactions";
import { renderApp } from "../../../test/support/render-app";
import { createTestDevice } from "../../../test/support/test-device";

async function renderHome(settings?: Partial<Settings>) {
    const { services } = await createTestDevice(settings);
    await renderApp(services);
    return services;
}

async function submitSearch(query: string) {
    await enterText(SEARCH_LABEL, query);
    await fireEventAsync(screen.getByLabelText(SEARCH_LABEL), "submitEditing");
}

test("names the form that a suggestion matched", async () => {
    await renderHome();

    const suggestions = await searchDictionary("went");

    expect(suggestions.getByText("went · past tense of go")).toBeOnTheScreen();
});

test("shows at most the configured number of suggestions", async () => {
    await renderHome({ suggestApp: { on: true, max: 3 } });

    const suggestions = await searchDictionary("ho");

    expect(suggestions.getAllByRole("button")).toHaveLength(3);
});

test("moves the word list but shows no suggestions when they are off", async () => {
    await renderHome({ suggestApp: { on: false, max: 8 } });

    await enterText(SEARCH_LABEL, "house");

    expect(await screen.findByText("house")).toBeOnTheScreen();
    expect(screen.queryByTestId("suggestions")).toBeNull();
});

test("offers corrections for a misspelled word", async () => {
    await renderHome();

    const suggestions = await searchDictionary("recieve");

    expect(screen.getByText("Did you mean")).toBeOnTheScreen();
    expect(suggestions.getByText("receive")).toBeOnTheScreen();
});

test("opens the editor with a word that has no entry", async () => {
    await renderHome();
    await enterText(SEARCH_LABEL, "qzxqzx");

    await pressButton("Add this word");

    expect(await screen.findByLabelText("Word")).toHaveDisplayValue("qzxqzx");
});

test("negates the meanings of a negated suggestion", async () => {
    await renderHome();

    const suggestions = await searchDictionary("nefajčiť");

    expect(await suggestions.findByText(/^not smoke/)).toBeOnTheScreen();
});

test("shows the negation of a submitted form on its entry", async () => {
    await renderHome();

    await submitSearch("nefajčiť");

    await screen.findByRole("heading", { name: "fajčiť" });
    expect(screen.getByText("nefajčiť · negative of fajčiť")).toBeOnTheScreen();
});

test("filters the Verbs tab by an irregular form", async () => {
    await renderHome({ suggestApp: { on: false, max: 8 } });
    await pressControl("tab", "Verbs");

    await enterText(SEARCH_LABEL, "went");

    await waitFor(() => expect(within(screen.getByTestId("verbs-list")).getByText("go")).toBeOnTheScreen());
});

test("filters a tab by the text that was typed while it was hidden", async () => {
    await renderHome({ suggestApp: { on: false, max: 8 } });
    await pressControl("tab", "Verbs");
    await screen.findByTestId("verbs-list");
    await pressControl("tab", "Words");
    await enterText(SEARCH_LABEL, "write");
    await screen.findByText("write");

    await pressControl("tab", "Verbs");

    await waitFor(() => expect(within(screen.getByTestId("verbs-list")).getByText("write")).toBeOnTheScreen());
});

test("clears the history after a confirmation", async () => {
    await renderHome();
    await openEntry("house");
    await pressButton("Back");
    await pressButton("Clear text");
    await pressControl("tab", "History");

    await pressButton("Clear history");
    await pressButton("Clear");

    expect(await screen.findByText("No searches yet")).toBeOnTheScreen();
});

describe("online language detection", () => {
    test("is not called by a keystroke", async () => {
        const detectLanguage = jest.spyOn((await renderHome()).online, "detectLanguage");

        await enterText(SEARCH_LABEL, "qzxqzx");
        await screen.findByText("No entry for “qzxqzx”");

        expect(detectLanguage).not.toHaveBeenCalled();
    });

    test("names the language of a submitted word that has no match", async () => {
        jest.spyOn((await renderHome()).online, "detectLanguage").mockResolvedValue("sk");

        await submitSearch("qzxqzx");

        expect(await screen.findByText("It looks like Slovak.")).toBeOnTheScreen();
    });

    test("keeps the local result when the call fails", async () => {
        jest.spyOn((await renderHome()).online, "detectLanguage").mockRejectedValue(new Error("timeout"));

        await submitSearch("recieve");

        expect(await screen.findByText("Offline – try later")).toBeOnTheScreen();
        expect(within(screen.getByTestId("suggestions")).getByText("receive")).toBeOnTheScreen();
    });

    test("is not called while the device is offline", async () => {
        const services = await renderHome();
        const detectLanguage = jest.spyOn(services.online, "detectLanguage");
        services.network.isConnected = false;

        await submitSearch("qzxqzx");
        await screen.findByText("Offline – try later");

        expect(detectLanguage).not.toHaveBeenCalled();
    });
});

test("a sentence in the search field opens with its glosses", async () => {
    await renderHome();
    await enterText(SEARCH_LABEL, "the reluctant witness testified");

    await pressButton("Explain each word");

    expect(await screen.findByRole("link", { name: /^reluctant: / })).toBeOnTheScreen();
});
