import { readDataFiles } from "../../../test/support/data-directory";
import { readCircleLevels } from "./circle-levels";

function parseLevels(text: string) {
    return readDataFiles({ "games/circle-levels.txt": text }, readCircleLevels);
}

test("splits the sentence around the whole word", () => {
    expect(parseLevels("cat|A1|Catch the cat!|Chyť mačku!")).toMatchObject([
        { levelNumber: 1, textBefore: "Catch the ", textAfter: "!" },
    ]);
});

test.each(["Two cats.", "A cat is a cat."])("rejects the sentence %j with its location", (sentence) => {
    expect(() => parseLevels(`cat|A1|${sentence}|Mačka.`)).toThrow("data/games/circle-levels.txt:1: sentence");
});
