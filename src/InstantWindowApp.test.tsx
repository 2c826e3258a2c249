import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";

import InstantWindowApp from "@/InstantWindowApp";
import type { Settings } from "@/models/settings";
import { getFavorite } from "@/storage/user/favorite-storage";

import { enterText, pressButton, SEARCH_LABEL, searchDictionary } from "../test/support/interactions";
import { mountRoot } from "../test/support/render-app";
import { createTestDevice } from "../test/support/test-device";

async function openWindow(text: string | null, settings?: Partial<Settings>) {
    const device = await createTestDevice(settings);
    device.services.instantWindow.sendText(text);
    mountRoot(device.services, InstantWindowApp);
    await screen.findByTestId("instant-window");
    return device;
}

function findHeading(name: string) {
    return screen.findByRole("heading", { name });
}

test("looks up the quoted word of a browser's share text and records it in the history", async () => {
    const { databases } = await openWindow('"house"\nhttps://example.com/page');

    expect(await findHeading("house")).toBeOnTheScreen();
    await waitFor(async () => {
        expect(await databases.user.getAllAsync("SELECT headword FROM history", [])).toEqual([{ headword: "house" }]);
    });
});

test("shows no ad and leaves the splash screen to the main root", async () => {
    const { services } = await openWindow("house");

    expect(screen.queryByText("Ad")).toBeNull();
    expect(services.splashScreen.isHidden).toBe(false);
});

test("a second request replaces the first", async () => {
    const { services } = await openWindow("house");

    await act(async () => services.instantWindow.sendText("book"));

    expect(await findHeading("book")).toBeOnTheScreen();
    expect(screen.queryByText("house")).toBeNull();
});

test("starts with the part of speech that the form belongs to", async () => {
    await openWindow("She booked");
    await pressButton("booked");
    await findHeading("book");

    expect(screen.getAllByRole("heading")[1]).toHaveTextContent("Verb");
});

test("says that a form is negated", async () => {
    await openWindow("nefajčiť");

    expect(screen.getByText("nefajčiť · negative of fajčiť")).toBeOnTheScreen();
});

test("switches to the other language's word", async () => {
    await openWindow("had");

    await pressButton(/^had \(SK\)/);

    expect(await screen.findByText("Slovak")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^have \(EN\)/ })).toBeOnTheScreen();
});

test("highlights the phrase of a sentence", async () => {
    await openWindow("most climbers would have given up");

    expect(await findHeading("give up")).toBeOnTheScreen();
    expect(screen.getAllByRole("button", { name: /^(given|up)$/, selected: true })).toHaveLength(2);
});

test("saves a tapped word as a favorite with its own sentence", async () => {
    const { databases } = await openWindow("They gave up. The house was empty. It rained.");

    await pressButton("house");
    await findHeading("house");
    await pressButton("Favorite");

    await screen.findByRole("button", { name: "Saved" });
    const favorite = await getFavorite(databases.user, { lang: "en", headword: "house" });
    expect(favorite?.sentence).toBe("The house was empty.");
});

test.each([
    ["went", "Open in app", "slovko://word/en/go"],
    ["qzxť", "Add this word", "slovko://add-word/sk/qzx%C5%A5"],
])("for %j, %j opens %s", async (text, buttonName, expectedUrl) => {
    const { services } = await openWindow(text);

    await pressButton(buttonName);

    expect(services.instantWindow.openedUrls).toEqual([expectedUrl]);
});

test("sends an unknown word to the online detector only after a tap", async () => {
    const { services } = await openWindow("qzxqzx");
    services.online.mode = "refusing";
    expect(services.online.detectionRequests).toEqual([]);

    await pressButton("Detect language online");

    expect(await screen.findByText("Offline – try later")).toBeOnTheScreen();
    expect(services.online.detectionRequests).toEqual(["qzxqzx"]);
});

test("offers the correction of a misspelled word", async () => {
    await openWindow("recieve");

    await pressButton(/^receive,/);

    expect(await findHeading("receive")).toBeOnTheScreen();
});

test("reads 5,000 characters and refuses 5,001", async () => {
    const { services } = await openWindow("house".padEnd(5000, "."));
    expect(await findHeading("house")).toBeOnTheScreen();

    await act(async () => services.instantWindow.sendText("house".padEnd(5001, ".")));

    expect(await screen.findByText(/up to 5,000 characters/)).toBeOnTheScreen();
});

test.each([
    ["an empty", { text: "" }],
    ["a sensitive", { text: "secret", isSensitive: true }],
])("shows the search field for %s clipboard", async (_description, clip) => {
    const { services } = await createTestDevice();
    Object.assign(services.clipboard, clip);

    await services.instantWindow.sendClipboard();
    mountRoot(services, InstantWindowApp);

    expect(await screen.findByLabelText(SEARCH_LABEL)).toHaveDisplayValue("");
});

test("caps suggestions by the window's own setting", async () => {
    await openWindow(null, { suggestInstant: { on: true, max: 2 } });

    expect((await searchDictionary("hou")).getAllByRole("button")).toHaveLength(2);
});

test("with suggestions off, looks up typed text on submit", async () => {
    await openWindow(null, { suggestInstant: { on: false, max: 5 } });

    await enterText(SEARCH_LABEL, "house");
    expect(screen.queryByTestId("suggestions")).toBeNull();
    await fireEventAsync(screen.getByLabelText(SEARCH_LABEL), "submitEditing");

    expect(await findHeading("house")).toBeOnTheScreen();
});

test("a cancelled search returns to the sentence", async () => {
    await openWindow("They gave up.");

    await pressButton("Search for another word");
    await searchDictionary("hou");
    await pressButton("Cancel");

    expect(await findHeading("give up")).toBeOnTheScreen();
});

test("takes a back press only while it is in front", async () => {
    const handleMainBackPress = jest.fn(() => true);
    const subscription = BackHandler.addEventListener("hardwareBackPress", handleMainBackPress);
    const { services } = await openWindow("house");

    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
    expect(handleMainBackPress).not.toHaveBeenCalled();
    await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));

    subscription.remove();
    expect(handleMainBackPress).toHaveBeenCalledTimes(1);
    expect(services.instantWindow.finishCount).toBe(1);
});
