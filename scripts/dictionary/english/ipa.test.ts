import { convertToIpa } from "./ipa";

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
