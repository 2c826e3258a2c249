import * as fc from "fast-check";

import { MAX_ENDING_LENGTH } from "@/domain/lookup/indexed-form";

import { groupByStem } from "./stems";

test("every form is its stem plus an ending that lookup tries", () => {
    fc.assert(
        fc.property(fc.array(fc.stringMatching(/^[ab]{1,14}$/)), (texts) => {
            const rebuiltTexts = groupByStem(texts.map((text) => ({ text }))).flatMap(({ stem, forms }) =>
                forms.map(({ text }) => stem + text.slice(stem.length, stem.length + MAX_ENDING_LENGTH)),
            );
            expect(rebuiltTexts.sort()).toEqual([...texts].sort());
        }),
        { seed: 1 },
    );
});
