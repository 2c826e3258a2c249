import { joinBlocks, listTextRegions, toTextSelection } from "@/domain/ocr/text-regions";

import { layOutText } from "../../../dev/fakes/sample-page";

const BLOCKS = layOutText("We left. So we\nleft early.\n\n42");

test.each([
    ["word", ["We", "left.", "So", "we", "left", "early."]],
    ["line", ["We left. So we", "left early."]],
    ["block", ["We left. So we\nleft early."]],
] as const)("lists the regions at %s detail, without the page number", (detail, expectedTexts) => {
    expect(listTextRegions(BLOCKS, detail).map(({ text }) => text)).toEqual(expectedTexts);
});

test("selects a repeated word within its own sentence", () => {
    expect(toTextSelection(listTextRegions(BLOCKS, "word")[4])).toEqual({ text: "So we\nleft early.", offset: 6 });
});

test("joins lines into paragraphs, except after a hyphen", () => {
    expect(joinBlocks(layOutText("Naša\npoisťov-\nňa\n\nKoniec"))).toBe("Naša poisťov-\nňa\n\nKoniec");
});
