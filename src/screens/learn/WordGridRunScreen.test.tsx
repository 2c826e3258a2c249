import { screen } from "@testing-library/react-native";

import { listBestScores } from "@/storage/user/game-score-storage";

import { mockAppState } from "../../../test/support/app-state";
import { failNextWrite } from "../../../test/support/failure-injection";
import { startSampleBoard, submitGridWord } from "../../../test/support/learn-interactions";
import { enterText, pressButton, pressControl } from "../../../test/support/interactions";

const setAppState = mockAppState();

test("shows a found word with its meaning", async () => {
    await startSampleBoard();
    await submitGridWord("trees");

    expect(await screen.findByText("trees · strom")).toBeOnTheScreen();
});

test("says that unknown letters are not a word", async () => {
    await startSampleBoard();
    await submitGridWord("frn");

    expect(screen.getByText("Not in the word list")).toBeOnTheScreen();
    expect(screen.getByLabelText("Score: 0")).toBeOnTheScreen();
});

test("scores a typed word", async () => {
    await startSampleBoard();
    await pressButton("Type a word");
    await enterText("Your word", "TREES");
    await pressButton("Submit word");

    expect(await screen.findByText("trees · strom")).toBeOnTheScreen();
    expect(screen.getByLabelText("Score: 30")).toBeOnTheScreen();
});

test("pauses the timer in the background", async () => {
    const { services } = await startSampleBoard();

    services.clock.advanceTime(5000);
    await setAppState("background");
    services.clock.advanceTime(600_000);
    await setAppState("active");
    services.clock.advanceTime(2000);

    expect(await screen.findByLabelText("Time: 0:07")).toBeOnTheScreen();
});

test("pauses the timer while the entry of a found word is open", async () => {
    const { services } = await startSampleBoard();
    await submitGridWord("cat");

    await pressControl("link", /^cat · /);
    services.clock.advanceTime(600_000);
    await pressButton("Back");
    services.clock.advanceTime(2000);

    expect(await screen.findByLabelText("Time: 0:02")).toBeOnTheScreen();
});

test("does not save a game without a found word", async () => {
    const { databases } = await startSampleBoard();
    await pressButton("Finish");

    expect(await screen.findByText("No words this time")).toBeOnTheScreen();
    expect(await screen.findByText("Show more")).toBeOnTheScreen();
    expect(await listBestScores(databases.user)).toEqual([]);
});

test("keeps the game after a failed save, so that it can be finished again", async () => {
    const { databases } = await startSampleBoard();
    await submitGridWord("cat");
    failNextWrite(databases.user);

    await pressButton("Finish");
    await screen.findByText(/^Couldn’t save/);
    await pressButton("Finish");

    expect(await screen.findByText("130 points")).toBeOnTheScreen();
});

test("asks before leaving", async () => {
    await startSampleBoard();
    await pressButton("Close");

    expect(await screen.findByText("Leave now?")).toBeOnTheScreen();
});
