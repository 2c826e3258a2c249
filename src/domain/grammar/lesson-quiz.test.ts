import { shuffleQuestions } from "./lesson-quiz";

const QUESTION = {
    prompt: "I ___.",
    options: ["am", "is", "are", "be"],
    correctOption: "am",
    explanation: { en: "", sk: "" },
};

test("the correct option appears at every index over many seeds", () => {
    const indexes = Array.from({ length: 40 }, (_, seed) =>
        shuffleQuestions([QUESTION], seed)[0].options.indexOf("am"),
    );

    expect(new Set(indexes)).toEqual(new Set([0, 1, 2, 3]));
});
