import { createFormValues, entryFormSchema } from "@/domain/editor/entry-form";

const VALID_VALUES = { ...createFormValues({ lang: "sk", headword: "brblať" }, undefined), meanings: "grumble" };

test.each([
    ["a blank headword", { headword: "  " }, "headwordMissing"],
    ["a headword of 61 characters", { headword: "a".repeat(61) }, "headwordTooLong"],
    ["only blank meanings", { meanings: " \n\n" }, "meaningMissing"],
    ["a meaning of 301 characters", { meanings: "a".repeat(301) }, "listItemTooLong"],
    ["a second example of 301 characters", { examples: `short\n${"a".repeat(301)}` }, "listItemTooLong"],
])("rejects %s", (_, values, expectedCode) => {
    const { error } = entryFormSchema.safeParse({ ...VALID_VALUES, ...values });

    expect(error?.issues.map((issue) => issue.message)).toEqual([expectedCode]);
});

test("accepts values at the length limits", () => {
    const values = { ...VALID_VALUES, headword: "a".repeat(60), meanings: "a".repeat(300) };

    expect(entryFormSchema.safeParse(values).success).toBe(true);
});

test("reads one distinct, trimmed item from each line", () => {
    const draft = entryFormSchema.parse({ ...VALID_VALUES, meanings: " grumble \r\n\nmutter, mumble\ngrumble" });

    expect(draft.meanings).toEqual(["grumble", "mutter, mumble"]);
});

test("composes a decomposed headword", () => {
    expect(entryFormSchema.parse({ ...VALID_VALUES, headword: "c\u030Cas" }).headword).toBe("čas");
});
