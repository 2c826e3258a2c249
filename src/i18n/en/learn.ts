export default {
    position: "{{position}} of {{totalCount}}",
    progress: "Progress",
    question: {
        rightOption: "{{option}}, right answer",
        wrongOption: "{{option}}, wrong answer",
        right: "Right",
        wrong: "Wrong. The right answer is {{option}}.",
        finish: "See result",
    },
    result: {
        scoreLabel: "Score: {{score}} out of 100",
        maxScore: "out of 100",
        correctCount: "{{correctCount}} of {{totalCount}} correct",
        verdicts: { perfect: "Perfect!", high: "Great work!", medium: "Getting there", low: "Keep practicing" },
    },
};
