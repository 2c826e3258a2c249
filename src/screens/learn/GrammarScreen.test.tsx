import { screen } from "@testing-library/react-native";

import { GAP_MARKER, type LessonQuestion } from "@/models/lesson";
import { getLesson } from "@/storage/dictionary/lesson-storage";
import { getLessonScores } from "@/storage/user/lesson-progress-storage";

import { failNextWrite } from "../../../test/support/failure-injection";
import { renderActivity } from "../../../test/support/learn-interactions";
import { pressButton, pressControl } from "../../../test/support/interactions";

async function openFirstLesson() {
    const { databases } = await renderActivity("Grammar");
    await pressButton("Open lesson");
    await screen.findByText("Start quiz");
    return { user: databases.user, questions: (await getLesson(databases.dictionary, "verb-be")).questions };
}

async function answerQuestion(questions: LessonQuestion[], isCorrect: boolean) {
    await screen.findByTestId("question-prompt");
    const question = questions.find(({ prompt }) => screen.queryByLabelText(prompt.replace(GAP_MARKER, "blank")))!;
    await pressButton(question.options.find((option) => (option === question.correctOption) === isCorrect)!);
    return question;
}

async function finishQuiz(questions: LessonQuestion[], mistakeCount: number, startLabel = "Start quiz") {
    await pressButton(startLabel);
    for (const index of questions.keys()) {
        await answerQuestion(questions, index >= mistakeCount);
        await pressButton(index === questions.length - 1 ? "See result" : "Next");
    }
}

test("a lesson renders its table, translated examples and mistakes", async () => {
    await openFirstLesson();

    for (const text of ["is ('s)", "I am from Žilina.", "Som zo Žiliny.", "I have 17 years.", /^Age takes be\./]) {
        expect(screen.getByText(text)).toBeOnTheScreen();
    }
});

test("the language switch changes the text and the quiz's explanations", async () => {
    const { questions } = await openFirstLesson();
    await pressControl("radio", "Read in Slovak");
    expect(screen.getByText("Časté chyby Slovákov")).toBeOnTheScreen();

    await pressButton("Start quiz");
    const question = await answerQuestion(questions, false);
    expect(screen.getByText(question.explanation.sk)).toBeOnTheScreen();
});

test("the result shows the score and the incorrect answers", async () => {
    await finishQuiz((await openFirstLesson()).questions, 1);

    expect(await screen.findByLabelText("Score: 83 out of 100")).toBeOnTheScreen();
    expect(screen.getByText("Wrong answers · 1")).toBeOnTheScreen();
});

test("a repeated quiz raises the score in the list", async () => {
    const { questions } = await openFirstLesson();
    await finishQuiz(questions, 3);
    await finishQuiz(questions, 0, "Repeat the quiz");
    await pressButton("All lessons");

    expect(await screen.findByLabelText("The verb be, best score 100")).toBeOnTheScreen();
    expect(screen.getByText("1 of 8 done")).toBeOnTheScreen();
});

test("a failed save keeps the answers for a retry", async () => {
    const { user, questions } = await openFirstLesson();
    failNextWrite(user);
    await finishQuiz(questions, 0);
    await screen.findByText(/^Couldn’t save/);
    await pressButton("See result");
    await screen.findByText("Perfect!");

    expect(await getLessonScores(user)).toEqual(new Map([["verb-be", 100]]));
});

test("the quiz asks before leaving", async () => {
    await openFirstLesson();
    await pressButton("Start quiz");
    await pressButton("Close");

    expect(await screen.findByText("Leave now?")).toBeOnTheScreen();
});
