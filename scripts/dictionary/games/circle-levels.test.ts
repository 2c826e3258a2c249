import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { readCircleLevels } from "./circle-levels";

function parseLevels(text: string) {
    const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), "slovko-"));
    try {
        fs.mkdirSync(path.join(dataDirectory, "games"));
        fs.writeFileSync(path.join(dataDirectory, "games/circle-levels.txt"), text);
        return readCircleLevels(dataDirectory);
    } finally {
        fs.rmSync(dataDirectory, { recursive: true });
    }
}

test("splits the sentence around the whole word", () => {
    expect(parseLevels("cat|A1|Catch the cat!|Chyť mačku!")).toMatchObject([
        { levelNumber: 1, textBefore: "Catch the ", textAfter: "!" },
    ]);
});

test.each(["Two cats.", "A cat is a cat."])("rejects the sentence %j with its location", (sentence) => {
    expect(() => parseLevels(`cat|A1|${sentence}|Mačka.`)).toThrow("data/games/circle-levels.txt:1: sentence");
});
