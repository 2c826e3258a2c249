const VOWELS: Record<string, string> = {
    AA: "ɑː",
    AE: "æ",
    AH: "ʌ",
    AO: "ɔː",
    AW: "aʊ",
    AY: "aɪ",
    EH: "e",
    ER: "ɜːr",
    EY: "eɪ",
    IH: "ɪ",
    IY: "iː",
    OW: "oʊ",
    OY: "ɔɪ",
    UH: "ʊ",
    UW: "uː",
};
const REDUCED_VOWELS: Record<string, string> = { AH0: "ə", ER0: "ər", IY0: "i", UW0: "u" };
const CONSONANTS: Record<string, string> = {
    CH: "tʃ",
    DH: "ð",
    G: "ɡ",
    HH: "h",
    JH: "dʒ",
    NG: "ŋ",
    SH: "ʃ",
    TH: "θ",
    Y: "j",
    ZH: "ʒ",
};

/** The consonant sequences that can start an English syllable. */
const ONSET =
    /^(S [PTK] R|S P L|S K W|S [PK] Y|S [PTKMNLWF]|([PBTDKGF]|TH|SH) R|[PBKGF] L|[TKG] W|([PBKGFVM]|HH) Y|(?!NG)\w+)$/;

function isVowel(phoneme: string | undefined): boolean {
    return /\d$/.test(phoneme ?? "");
}

function findSyllableStart(phonemes: string[], previousVowelIndex: number | undefined, vowelIndex: number): number {
    if (previousVowelIndex === undefined) {
        return 0;
    }
    let start = previousVowelIndex + 1;
    while (start < vowelIndex && !ONSET.test(phonemes.slice(start, vowelIndex).join(" "))) {
        start++;
    }
    return start;
}

/** As in learner's dictionaries, a monosyllable has no mark, and secondary stress shows only before the primary. */
function findStressMarks(phonemes: string[]): Map<number, string> {
    const vowelIndexes = phonemes.flatMap((phoneme, index) => (isVowel(phoneme) ? index : []));
    const primaryIndex = vowelIndexes.filter((index) => phonemes[index].endsWith("1")).at(-1) ?? -1;
    const marks = new Map<number, string>();
    vowelIndexes.forEach((index, syllable) => {
        if (vowelIndexes.length > 1 && index <= primaryIndex && !phonemes[index].endsWith("0")) {
            marks.set(
                findSyllableStart(phonemes, vowelIndexes[syllable - 1], index),
                index === primaryIndex ? "ˈ" : "ˌ",
            );
        }
    });
    return marks;
}

function toSymbol(phoneme: string): string {
    return REDUCED_VOWELS[phoneme] ?? VOWELS[phoneme.slice(0, -1)] ?? CONSONANTS[phoneme] ?? phoneme.toLowerCase();
}

/** Converts one word from ARPAbet to IPA, with each stress mark before the onset of its syllable. */
export function convertToIpa(arpabet: string): string {
    // The r of an unstressed "er" starts the next syllable when a vowel follows, as in "arrive".
    const phonemes = arpabet
        .replace(/ER0(?= [A-Z]+\d)/g, "AH0 R")
        .replace(/IY2$/, "IY0")
        .split(" ");
    const stressMarks = findStressMarks(phonemes);
    return phonemes.map((phoneme, index) => (stressMarks.get(index) ?? "") + toSymbol(phoneme)).join("");
}
