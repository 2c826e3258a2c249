import { fireEventAsync, screen } from "@testing-library/react-native";

import type { FakeServices } from "../../../dev/fakes/create-fake-services";
import { openEntry, pressButton, pressControl } from "../../../test/support/interactions";
import { renderApp } from "../../../test/support/render-app";
import { createTestDevice } from "../../../test/support/test-device";

let services: FakeServices;

beforeEach(async () => {
    ({ services } = await createTestDevice());
    await renderApp(services);
    await openEntry("house");
});

test("opens the entry of a meaning", async () => {
    await fireEventAsync.press(screen.getAllByRole("link", { name: "dom" })[0]);

    expect(await screen.findByRole("heading", { name: "dom" })).toBeOnTheScreen();
});

test("asks which translation to open when a meaning has several", async () => {
    await pressControl("link", /^snemovňa, /);
    await pressButton(/^komora, /);

    expect(await screen.findByRole("heading", { name: "komora" })).toBeOnTheScreen();
});

test.each(["/haʊs, haʊz/", "/haʊs/", "/haʊz/"])("shows the pronunciation %s of a heteronym once", (text) => {
    expect(screen.getByText(text, { includeHiddenElements: true })).toBeOnTheScreen();
});

test("shares the word with its meanings", async () => {
    const shareText = jest.spyOn(services.sharing, "shareText");

    await pressButton("Share");

    expect(shareText).toHaveBeenCalledWith(expect.stringMatching(/^house\nNoun \/haʊs\/: dom.*\nVerb \/haʊz\/: /));
});

test("speaks the word in its own language", async () => {
    const speak = jest.spyOn(services.speech, "speak");

    await pressButton("Pronounce house");

    expect(speak).toHaveBeenCalledWith("house", "en");
});

test("shows a message when no voice is installed", async () => {
    jest.spyOn(services.speech, "speak").mockResolvedValue("noVoice");

    await pressButton("Pronounce house");

    expect(await screen.findByText("No English voice is installed.")).toBeOnTheScreen();
});

test("shows a labelled ad", () => {
    expect(screen.getByRole("link", { name: /^Ad: / })).toBeOnTheScreen();
});

test("restores a removed star with Undo", async () => {
    await pressButton("Add to favorites");
    await pressButton("Remove from favorites");
    await screen.findByRole("button", { name: "Add to favorites" });

    await pressButton("Undo");

    expect(await screen.findByRole("button", { name: "Remove from favorites" })).toBeOnTheScreen();
});
