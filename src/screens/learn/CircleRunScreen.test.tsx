import { screen } from "@testing-library/react-native";

import { listQuizProgress } from "@/storage/user/quiz-progress-storage";

import { mockAppState } from "../../../test/support/app-state";
import { failNextWrite } from "../../../test/support/failure-injection";
import { renderActivity, submitGuess } from "../../../test/support/learn-interactions";
import { pressButton } from "../../../test/support/interactions";

const setAppState = mockAppState();

async function startFirstLevel() {
    const device = await renderActivity("Circle quiz");
    await pressButton("Play level 1");
    return device;
}

test("a locked level names the level that unlocks it", async () => {
    await renderActivity("Circle quiz");
    await pressButton("Level 2, locked");

    expect(await screen.findByText("Finish level 1 first.")).toBeOnTheScreen();
});

test("a screen reader gets only the letters inside the circle", async () => {
    const { services } = await startFirstLevel();
    services.clock.advanceTime(9000);

    expect(await screen.findByLabelText("Hidden word: blank, i, l, blank")).toBeOnTheScreen();
});

test("the circle does not grow in the background", async () => {
    const { services } = await startFirstLevel();

    await setAppState("background");
    services.clock.advanceTime(600_000);
    await setAppState("active");
    services.clock.advanceTime(9000);

    expect(await screen.findByLabelText("2 of 3 stars")).toBeOnTheScreen();
});

test("the level continues after an incorrect guess", async () => {
    await startFirstLevel();

    await submitGuess("silk");
    expect(screen.getByText("It isn’t “silk”.")).toBeOnTheScreen();

    await submitGuess(" Milk ");
    expect(await screen.findByText("Sharp eyes!")).toBeOnTheScreen();
});

test("a correct guess after nine seconds earns two stars on the map", async () => {
    const { services } = await startFirstLevel();
    services.clock.advanceTime(9000);
    await screen.findByLabelText("2 of 3 stars");

    await submitGuess("milk");
    await screen.findByText("Well done!");
    await pressButton("Close");

    expect(await screen.findByLabelText("Level 1, 2 of 3 stars")).toBeOnTheScreen();
});

test("the result leads to the next level", async () => {
    await startFirstLevel();
    await submitGuess("milk");
    await pressButton("Next level");

    expect(await screen.findByText("Bývame v malom dome.")).toBeOnTheScreen();
});

test("retrying a failed save costs no star", async () => {
    const { services, databases } = await startFirstLevel();
    failNextWrite(databases.user);

    await submitGuess("milk");
    await screen.findByText(/^Couldn’t save/);
    services.clock.advanceTime(60_000);
    await pressButton("Check");
    await screen.findByText("Next level");

    expect(await listQuizProgress(databases.user)).toEqual([{ levelNumber: 1, bestStars: 3 }]);
});

test("asks before leaving", async () => {
    await startFirstLevel();
    await pressButton("Close");

    expect(await screen.findByText("Leave now?")).toBeOnTheScreen();
});
