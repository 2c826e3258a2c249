import { sortAlphabetically } from "@/domain/text/sort-key";

test.each([
    ["sk", ["cukor", "čas", "dom", "hrad", "chlieb", "ihla", "sud", "súd", "syr", "šach"]],
    ["en", ["café", "chair", "cup", "give up", "given", "Monday", "money"]],
    ["en", ["a", "aardvark", "a bit", "cat", "the end", "zoo", "3D printer"]],
])("sorts by the %s alphabet", (lang, headwords) => {
    const words = headwords.map((headword) => ({ lang, headword }));
    expect(sortAlphabetically([...words].reverse())).toEqual(words);
});
