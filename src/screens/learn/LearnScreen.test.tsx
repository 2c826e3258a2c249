import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { mockAppState } from "../../../test/support/app-state";
import { pressButton, pressControl } from "../../../test/support/interactions";
import { renderWithFavorites } from "../../../test/support/learn-interactions";

const FAVORITES = ["house", "dog", "cat", "tree"];

/** Days 2 to 7. FSRS repeats a new known word after three days, and an unknown word after one. */
const SIMULATED_DAYS = [
    { expectedDueCount: 1, expectedStreak: "1-day streak", unknownHeadword: "dog" },
    { expectedDueCount: 1, expectedStreak: "2-day streak" },
    { expectedDueCount: 3, expectedStreak: "3-day streak" },
    { expectedDueCount: 0, expectedStreak: "4-day streak" },
    { expectedDueCount: 1, expectedStreak: undefined },
    { expectedDueCount: 0, expectedStreak: "1-day streak" },
];

const setAppState = mockAppState();

async function finishRound(cardCount: number, unknownHeadword?: string) {
    for (let position = 1; position <= cardCount; position++) {
        await screen.findByText(`${position} of ${cardCount}`);
        const headword = screen.getByTestId("flash-card").props.accessibilityLabel;
        await pressButton("Show answer");
        await pressButton(headword === unknownHeadword ? "Still learning" : "Knew it");
    }
    await pressButton("Done");
    await screen.findByText("All done for today");
}

test("a new user starts with the important words", async () => {
    await renderWithFavorites([]);
    await pressButton("Start learning");
    await screen.findByRole("radio", { name: "Favorites, 0 words" });

    expect(screen.getByRole("radio", { name: "Important words" })).toBeChecked();
});

test("the due count, the streak and the stats follow a week of studying the favorites", async () => {
    const { clock } = (await renderWithFavorites(FAVORITES)).services;
    await pressButton("Start learning");
    await pressButton("Start round");
    await finishRound(FAVORITES.length, "dog");

    for (const { expectedDueCount, expectedStreak, unknownHeadword } of SIMULATED_DAYS) {
        clock.setNow(addDays(clock.getNow(), 1));
        await setAppState("active");
        const duePattern = new RegExp(`^${expectedDueCount} words? to review$`);
        await screen.findByText(expectedDueCount === 0 ? "Nothing is due for review." : duePattern);
        expect(screen.queryByText(/-day streak$/)?.props.children).toBe(expectedStreak);

        if (expectedDueCount > 0) {
            await pressButton("Start review");
            await finishRound(expectedDueCount, unknownHeadword);
        }
    }

    await pressControl("tab", "Stats");
    expect(await screen.findByLabelText("Words known: 4")).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Favorites added per week; [^;]+: 4$/)).toBeOnTheScreen();
});
