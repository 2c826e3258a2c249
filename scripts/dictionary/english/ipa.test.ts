import { convertToIpa, transcribeHeadword } from "./ipa";

test.each([
    ["HH AW1 S", "haʊs"],
    ["AH0 B AW1 T", "əˈbaʊt"],
    ["IH0 K S P L EY1 N", "ɪkˈspleɪn"],
    ["K AH0 M P Y UW1 T ER0", "kəmˈpjuːtər"],
    ["ER0 AY1 V", "əˈraɪv"],
    ["AH2 N D ER0 S T AE1 N D", "ˌʌndərˈstænd"],
])("%s is %s", (arpabet, expected) => {
    expect(convertToIpa(arpabet)).toBe(expected);
});

test("the first part of speech selects the stress of a heteronym", () => {
    const pronunciations = new Map([
        ["record", "R AH0 K AO1 R D"],
        ["record(1)", "R EH1 K ER0 D"],
    ]);
    expect(transcribeHeadword("record", ["noun", "verb"], pronunciations)).toBe("ˈrekərd");
    expect(transcribeHeadword("record", ["verb", "noun"], pronunciations)).toBe("rəˈkɔːrd");
});
