import { fireEventAsync, screen, within } from "@testing-library/react-native";

import { listRecentTests } from "@/storage/user/test-session-storage";

import { failNextWrite } from "../support/failure-injection";
import { renderActivity, startSampleBoard, submitGridWord } from "../support/learn-interactions";
import { pressButton, pressControl } from "../support/interactions";
import { TRANSLATIONS } from "../support/study-words";

function selectQuestionCount(questionCount: number) {
    return fireEventAsync(screen.getByLabelText("Number of questions"), "valueChange", questionCount);
}

async function startFavoritesTest() {
    const device = await renderActivity("Test", Object.keys(TRANSLATIONS));
    await pressControl("radio", "Favorites, 10 words");
    for (const type of ["Synonyms", "Antonyms", "Grammar"]) {
        await pressControl("checkbox", type);
    }
    await selectQuestionCount(5);
    await pressButton("Start test");
    await screen.findByText("1 of 5");
    return device;
}

async function answerQuestion(isCorrect: boolean) {
    const headword: string = screen.getByTestId("prompt-word").props.children;
    const correctAnswer = TRANSLATIONS[headword];
    const options = screen.getAllByTestId("answer-option").map((option) => option.props.accessibilityLabel);
    const answer = isCorrect ? correctAnswer : options.find((option) => option !== correctAnswer);
    await pressButton(answer);
    return { headword, answer, correctAnswer };
}

async function answerWithOneMistake() {
    const mistake = await answerQuestion(false);
    for (let index = 1; index < 5; index++) {
        await pressButton("Next");
        await answerQuestion(true);
    }
    return mistake;
}

describe("the multiple-choice test", () => {
    test("asks for more words when the history is empty", async () => {
        await renderActivity("Test");
        await pressControl("radio", /^History/);
        await pressButton("Start test");

        expect(await screen.findByText("Add more words")).toBeOnTheScreen();
    });

    test("cannot start without a question type", async () => {
        await renderActivity("Test");
        for (const type of ["Meaning", "Synonyms", "Antonyms", "Grammar"]) {
            await pressControl("checkbox", type);
        }

        expect(screen.getByText("Choose at least one question type.")).toBeOnTheScreen();
        expect(screen.getByRole("button", { name: "Start test" })).toBeDisabled();
    });

    test.each([7, 50])("has %i questions when that count is selected", async (questionCount) => {
        await renderActivity("Test");
        await selectQuestionCount(questionCount);
        await pressButton("Start test");

        expect(await screen.findByText(`1 of ${questionCount}`)).toBeOnTheScreen();
    });

    test("says that a source of few words can give a shorter test", async () => {
        await renderActivity("Test", ["house", "dog", "cat", "tree"]);
        await pressControl("radio", "Favorites, 4 words");

        expect(screen.getByText(/^No question repeats/)).toBeOnTheScreen();
    });

    test("scores 4 correct answers of 5 from 10 favorites as 80 and lists the incorrect one", async () => {
        await startFavoritesTest();
        const { headword, answer, correctAnswer } = await answerWithOneMistake();
        await pressButton("See result");

        expect(await screen.findByText("80")).toBeOnTheScreen();
        const mistake = within(screen.getByRole("link"));
        for (const text of [headword, answer, correctAnswer]) {
            expect(mistake.getByText(text)).toBeOnTheScreen();
        }
    });

    test("marks an incorrect answer and the correct one at once", async () => {
        const { services } = await startFavoritesTest();
        const { answer, correctAnswer } = await answerQuestion(false);

        expect(screen.getByLabelText(`${answer}, wrong answer`)).toBeDisabled();
        expect(screen.getByLabelText(`${correctAnswer}, right answer`)).toBeDisabled();
        expect(services.haptics.playedEffects).toEqual(["error"]);
    });

    test("repeats only the incorrect question and keeps the saved score", async () => {
        const { databases } = await startFavoritesTest();
        const mistake = await answerWithOneMistake();
        await pressButton("See result");
        await pressButton("Practice these again");
        await screen.findByText("1 of 1");
        const { headword } = await answerQuestion(true);
        await pressButton("See result");
        await pressButton("Done");

        expect(headword).toBe(mistake.headword);
        expect(await screen.findByText("Last score 80")).toBeOnTheScreen();
        expect(await listRecentTests(databases.user, 5)).toHaveLength(1);
    });

    test("keeps the answers when saving fails", async () => {
        const { databases } = await startFavoritesTest();
        await answerWithOneMistake();
        failNextWrite(databases.user);
        await pressButton("See result");
        await screen.findByText(/^Couldn’t save/);
        await pressButton("See result");

        expect(await screen.findByText("4 of 5 correct")).toBeOnTheScreen();
    });

    test("asks before a run is left", async () => {
        await startFavoritesTest();
        await pressButton("Close");
        await pressButton("Keep going");

        expect(screen.getByText("1 of 5")).toBeOnTheScreen();
    });
});

test("finding cat and tree on a 5×5 word grid in 100 s saves 50 in the best scores", async () => {
    const { services } = await startSampleBoard();
    await submitGridWord("cat");
    await submitGridWord("tree");
    services.clock.advanceTime(100_000);
    await screen.findByLabelText("Time: 1:40");
    await pressButton("Finish");

    expect(await screen.findByText("50 points")).toBeOnTheScreen();
    await pressButton("Done");
    expect(await screen.findByText("Best scores · 5×5")).toBeOnTheScreen();
    expect(screen.getByLabelText("Rank 1: score 50, time 1:40, Today")).toBeOnTheScreen();
});
