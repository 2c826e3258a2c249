import type { PartOfSpeech } from "@/models/part-of-speech";
import type { GrammarMark } from "@/models/word-detail";
import { groupBy } from "@/utils/collections";

/** The suffix flags of dictionary-sk, by the class of word that they inflect. */
const FLAGS_BY_CLASS = { m: "cCHBJLOb", f: "zZUDK", n: "MSVA", pl: "Q", verb: "EXRWT", adj: "YIP", num: "č" };

type WordClass = keyof typeof FLAGS_BY_CLASS;
export const NOUN_CLASSES = ["m", "f", "n", "pl"] satisfies (WordClass & GrammarMark)[];

const CLASSES_BY_POS: Partial<Record<PartOfSpeech, WordClass[]>> = {
    noun: [...NOUN_CLASSES, "adj"],
    verb: ["verb"],
    adj: ["adj"],
    det: ["adj", ...NOUN_CLASSES],
    pron: ["adj"],
    num: ["num", "adj", ...NOUN_CLASSES],
};
const MAX_ANALOGY_SUFFIX_LENGTH = 6;
const MIN_ANALOGY_SUFFIX_LENGTH = 2;

/** Keeps the members of `flags` that inflect one of `wordClasses`. */
export function filterFlags(flags: string, wordClasses: WordClass[]): string {
    return [...flags]
        .filter((flag) => wordClasses.some((wordClass) => FLAGS_BY_CLASS[wordClass].includes(flag)))
        .join("");
}

/** Keeps the members of `flags` that suit `pos`, which separates homographs such as the noun and the verb "stať". */
export function filterFlagsByPos(flags: string, pos: PartOfSpeech): string {
    return filterFlags(flags, CLASSES_BY_POS[pos] ?? []);
}

function listSuffixes(word: string): string[] {
    const lengthCount = MAX_ANALOGY_SUFFIX_LENGTH - MIN_ANALOGY_SUFFIX_LENGTH + 1;
    return Array.from({ length: lengthCount }, (_, index) => word.slice(index - MAX_ANALOGY_SUFFIX_LENGTH));
}

/** Creates a function that gives a lemma the commonest flags of the words that share its longest suffix. */
export function createFlagPredictor(
    flagsByRoot: Map<string, string>,
): (lemma: string, wordClasses: WordClass[]) => string {
    const samples = [...flagsByRoot]
        .filter(([, flags]) => flags !== "")
        .flatMap(([root, flags]) => listSuffixes(root).map((suffix) => ({ suffix, flags })));
    const samplesBySuffix = groupBy(samples, (sample) => sample.suffix);
    return (lemma, wordClasses) => {
        for (const suffix of listSuffixes(lemma)) {
            const [commonestFlags] = [...groupBy(samplesBySuffix.get(suffix) ?? [], (sample) => sample.flags).values()]
                .sort((left, right) => right.length - left.length)
                .map(([{ flags }]) => filterFlags(flags, wordClasses))
                .filter((flags) => flags !== "");
            if (commonestFlags) {
                return commonestFlags;
            }
        }
        return "";
    };
}
