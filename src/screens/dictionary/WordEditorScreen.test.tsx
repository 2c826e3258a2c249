import { screen, waitFor, within } from "@testing-library/react-native";

import type { Databases } from "@/storage/database";
import { listUserEntries } from "@/storage/user/user-entry-storage";

import { enterText, openEntry, pressButton, pressControl, searchDictionary } from "../../../test/support/interactions";
import { renderApp } from "../../../test/support/render-app";
import { createTestDevice } from "../../../test/support/test-device";

let databases: Databases;

beforeEach(async () => {
    const device = await createTestDevice();
    databases = device.databases;
    await renderApp(device.services);
});

async function submitNewWord(headword: string, meanings: string) {
    await pressButton("Add a word");
    await enterText("Word", headword);
    await enterText("Meanings", meanings);
    await pressButton("Save");
}

describe("a saved word", () => {
    beforeEach(async () => {
        await submitNewWord("zorbling", "gúľanie");
        await screen.findByText("Your word");
    });

    test("appears in the suggestions", async () => {
        await pressButton("Back");

        const suggestions = await searchDictionary("zorbl");

        expect(await suggestions.findByText("zorbling")).toBeOnTheScreen();
    });

    test("appears in the word list", async () => {
        await pressButton("Back");

        await searchDictionary("zorbl");

        await waitFor(() => expect(within(screen.getByTestId("word-list")).getByText("zorbling")).toBeOnTheScreen());
    });

    test("is deleted after a confirmation", async () => {
        await pressButton("Edit");
        await pressButton("Delete this entry");
        await pressButton("Delete");

        expect(await screen.findByTestId("home-tabs")).toBeOnTheScreen();
        expect(await listUserEntries(databases.user)).toEqual([]);
    });

    test("keeps its star when it is renamed", async () => {
        await pressButton("Add to favorites");
        await pressButton("Edit");
        await enterText("Word", "zorbeling");
        await pressButton("Save");

        await screen.findByRole("heading", { name: "zorbeling" });
        expect(await screen.findByRole("button", { name: "Remove from favorites" })).toBeOnTheScreen();
    });
});

describe("a duplicate of a bundled entry", () => {
    beforeEach(() => submitNewWord("house", "barak"));

    test("is merged with the bundled meanings after a confirmation", async () => {
        await pressButton("Merge");
        await screen.findByText("Edited");

        const [entry] = await listUserEntries(databases.user);
        expect([entry.meanings[0], entry.meanings.at(-1)]).toEqual(["dom", "barak"]);
    });

    test("stays in the form when the merge is declined", async () => {
        await pressButton("Cancel");

        expect(await screen.findByRole("button", { name: "Save", disabled: false })).toBeOnTheScreen();
        expect(screen.getByLabelText("Meanings")).toHaveDisplayValue("barak");
        expect(await listUserEntries(databases.user)).toEqual([]);
    });
});

test("resetting an override restores the bundled meanings", async () => {
    await openEntry("house");
    await pressButton("Edit");
    await pressControl("radio", "Noun");
    await enterText("Meanings", "barak");
    await pressButton("Save");
    await screen.findByText("Edited");

    await pressButton("Edit");
    await pressControl("radio", "Noun");
    await pressButton("Reset to the original");
    await pressButton("Reset");

    expect(await screen.findAllByRole("link", { name: "dom" })).not.toHaveLength(0);
});

test("shows the error of a list item that is too long", async () => {
    await submitNewWord("zorbling", `gúľanie\n${"a".repeat(301)}`);

    expect(await screen.findByText("Each line can have at most 300 characters.")).toBeOnTheScreen();
});

test("keeps unsaved text when discarding is declined", async () => {
    await pressButton("Add a word");
    await enterText("Word", "zorbling");

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Word")).toHaveDisplayValue("zorbling");
});

test("keeps the text and shows an error when the write fails", async () => {
    await databases.user.execAsync("PRAGMA query_only = ON");

    await submitNewWord("zorbling", "gúľanie");

    expect(await screen.findByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Word")).toHaveDisplayValue("zorbling");
});

test("selects Slovak for a new word with Slovak letters", async () => {
    await pressButton("Add a word");

    await enterText("Word", "brblať");

    expect(screen.getByRole("button", { name: "Language, Slovak" })).toBeOnTheScreen();
});

test("keeps a language that the user selected", async () => {
    await pressButton("Add a word");
    await pressButton("Language, English");
    await pressControl("radio", "English");

    await enterText("Word", "café");

    expect(screen.getByRole("button", { name: "Language, English" })).toBeOnTheScreen();
});
