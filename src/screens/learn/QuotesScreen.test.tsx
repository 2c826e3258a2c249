import { screen } from "@testing-library/react-native";

import { listUserQuotes } from "@/storage/user/user-quote-storage";

import { renderActivity } from "../../../test/support/learn-interactions";
import { enterText, pressButton } from "../../../test/support/interactions";
import { renderApp } from "../../../test/support/render-app";
import { createTestDevice } from "../../../test/support/test-device";

async function typeQuote(text: string, author = "") {
    const device = await renderActivity("Quotes");
    await pressButton("Add a quote");
    await enterText("Quote", text);
    await enterText("Author (optional)", author);
    return device;
}

async function addQuote(text: string, author = "") {
    const device = await typeQuote(text, author);
    await pressButton("Save");
    return device;
}

test("Home's card opens Quotes with the same quote first", async () => {
    await renderApp((await createTestDevice()).services);
    const card = await screen.findByRole("button", { name: /^Quote of the day: / });
    const expectedText = card.props.accessibilityLabel.replace("Quote of the day: ", "");
    await pressButton(/^Quote of the day: /);

    expect((await screen.findAllByTestId("quote-card"))[0]).toHaveTextContent(expectedText, { exact: false });
});

test("an edit replaces the quote", async () => {
    const { databases } = await addQuote("Keep going.");
    await pressButton("Edit quote");
    await enterText("Quote", " Keep learning. ");
    await pressButton("Save");
    await screen.findByText("Keep learning.");

    expect(await listUserQuotes(databases.user)).toMatchObject([{ text: "Keep learning.", author: null }]);
});

test("deleting the only quote leaves an invitation to add one", async () => {
    await addQuote("Keep going.");
    await pressButton("Edit quote");
    await pressButton("Delete quote");
    await pressButton("Delete");

    expect(await screen.findByText("No quotes of your own yet")).toBeOnTheScreen();
});

test("shares a quote with its author", async () => {
    const { services } = await addQuote("Keep going.", "Grandma");
    await pressButton("Share quote");

    expect(services.sharing.sharedTexts).toEqual(["Keep going.\n— Grandma"]);
});

test.each([
    ["Write the quote.", " ", ""],
    ["Use at most 500 characters.", "a".repeat(501), ""],
    ["Use at most 100 characters.", "Go.", "a".repeat(101)],
])("invalid input shows %j", async (expectedError, text, author) => {
    await addQuote(text, author);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

test("asks before discarding typed text", async () => {
    await typeQuote("Keep going.");
    await pressButton("Close");

    expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});
