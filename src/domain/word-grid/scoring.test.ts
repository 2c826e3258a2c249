import { scoreGame } from "./scoring";

test.each([
    { foundTexts: ["cat", "tree"], durationSec: 100, expected: 50 },
    { foundTexts: ["kitchen"], durationSec: 119, expected: 51 },
    { foundTexts: ["cat"], durationSec: 300, expected: 10 },
    { foundTexts: [], durationSec: 1, expected: null },
])("$foundTexts in $durationSec s scores $expected", ({ foundTexts, durationSec, expected }) => {
    expect(scoreGame(foundTexts, durationSec)).toBe(expected);
});
