import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { pressButton } from "../../../test/support/interactions";
import {
    renderActivity,
    startSampleBoard,
    submitGridWord,
    submitGuess,
} from "../../../test/support/learn-interactions";

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);

function listAnnouncements() {
    return announceMock.mock.calls.map(([message]) => message);
}

beforeEach(() => announceMock.mockClear());

test("a test announces the grade of an answer and then the next question", async () => {
    await renderActivity("Test");
    await pressButton("Start test");
    const [option] = await screen.findAllByTestId("answer-option");
    await pressButton(option.props.accessibilityLabel);
    await pressButton("Next");

    expect(listAnnouncements()).toEqual([
        expect.stringMatching(/^Question 1 of 10: /),
        expect.stringMatching(/^(Right|Wrong\. The right answer is .+)$/),
        expect.stringMatching(/^Question 2 of 10: .+\? \S/),
    ]);
});

test("a round announces the front of the next card", async () => {
    await renderActivity("Flash cards");
    await pressButton("Start round");
    await pressButton("Show answer");
    await pressButton("Knew it");
    const position = (await screen.findByText(/^2 of /)).props.children;

    const frontText = screen.getByTestId("flash-card").props.accessibilityLabel;
    expect(announceMock).toHaveBeenLastCalledWith(`Card ${position}: ${frontText}`);
});

test("the circle quiz announces a correct guess and then the next level without its word", async () => {
    await renderActivity("Circle quiz");
    await pressButton("Play level 1");
    await submitGuess("milk");
    await pressButton("Next level");

    expect(listAnnouncements().slice(1)).toEqual([
        "Right. 3 of 3 stars.\nSharp eyes!",
        "Level 2\nWe live in a small blank.\nBývame v malom dome.",
    ]);
});

test("the circle quiz announces a repeated incorrect guess each time", async () => {
    await renderActivity("Circle quiz");
    await pressButton("Play level 1");
    await submitGuess("silk");
    await submitGuess("silk");

    expect(listAnnouncements().slice(1)).toEqual(["It isn’t “silk”.", "It isn’t “silk”."]);
});

test("the word grid announces the outcome of each attempt", async () => {
    await startSampleBoard();
    for (const text of ["cat", "frn", "frn"] as const) {
        await submitGridWord(text);
    }

    expect(listAnnouncements()).toEqual(["cat: +10 points", "frn: Not in the word list", "frn: Not in the word list"]);
});
