import { fireEventAsync, screen, within } from "@testing-library/react-native";

import type { Settings } from "@/models/settings";
import { listScheduledWords } from "@/storage/user/card-schedule-storage";
import { addFavorites } from "@/storage/user/favorite-storage";

import { failNextWrite } from "../../../test/support/failure-injection";
import { performAccessibilityAction, pressButton, pressControl } from "../../../test/support/interactions";
import { renderLearnTab } from "../../../test/support/learn-interactions";
import { createTestDevice } from "../../../test/support/test-device";

const SENTENCE = "They sold both houses.";

async function startRound(settings?: Partial<Settings>) {
    const device = await createTestDevice(settings);
    const favorite = { lang: "en", headword: "house", sentence: SENTENCE } as const;
    await addFavorites(device.databases.user, [favorite], device.services.clock.getNow());
    await renderLearnTab(device.services);
    await pressButton("Start learning");
    await pressControl("radio", /^Favorites/);
    await pressButton("Start round");
    return { ...device, card: await screen.findByTestId("flash-card") };
}

test("a tap reveals the meanings and the saved sentence", async () => {
    const { card } = await startRound();
    expect(screen.queryByText(SENTENCE)).toBeNull();

    await fireEventAsync.press(card);

    expect(card).toHaveAccessibleName(/^house; dom/);
    expect(screen.getByText(SENTENCE)).toBeOnTheScreen();
});

test("the front is Slovak in the Slovak to English direction", async () => {
    const { card } = await startRound({ studyDirection: "sk-en" });

    expect(card).toHaveAccessibleName(/^dom/);
    expect(screen.queryByLabelText("Pronounce house")).toBeNull();
});

test("an accessibility action rates the card like a swipe", async () => {
    const { card } = await startRound();

    await performAccessibilityAction(card, "unknown");

    expect(within(await screen.findByTestId("unknown-cards")).getByText("house")).toBeOnTheScreen();
});

test("the summary lists a rated word with its meanings", async () => {
    await startRound();
    await pressButton("Show answer");
    await pressButton("Knew it");

    expect(within(await screen.findByTestId("known-cards")).getByText(/^dom\b/)).toBeOnTheScreen();
});

test("the last rating can be undone from the summary", async () => {
    const { databases } = await startRound();
    await pressButton("Show answer");
    await pressButton("Knew it");
    await screen.findByText("You knew 1 of 1");

    await pressButton("Undo the last rating");

    expect(await screen.findByTestId("flash-card")).toHaveAccessibleName("house");
    expect(await listScheduledWords(databases.user)).toEqual([]);
});

test("a card whose rating cannot be saved can be rated again", async () => {
    const { databases } = await startRound();
    failNextWrite(databases.user);
    await pressButton("Show answer");
    await pressButton("Knew it");
    await screen.findByText(/^Couldn’t save/);

    await pressButton("Show answer");
    await pressButton("Knew it");

    expect(await screen.findByText("You knew 1 of 1")).toBeOnTheScreen();
});
