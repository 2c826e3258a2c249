import { glossText } from "@/storage/glossing/gloss-storage";

import { openTestDatabases } from "../../../test/support/test-databases";

test.each([
    ["Materské mlieko je zdravé.", "materský"],
    ["Vstupné dvere sú nové.", "vstupný"],
    ["Vstupné je drahé.", "vstupné"],
])("reads the first word of %p as %p", async (text, expectedHeadword) => {
    const { tokens } = await glossText(await openTestDatabases(), text);

    expect(tokens[0].word?.headword).toBe(expectedHeadword);
});
