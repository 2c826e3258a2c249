import type { AffInfo } from "hunspell-reader";
import fs from "node:fs";
import path from "node:path";

import { groupBy } from "@/utils/collections";

export type SlovakSpelling = {
    /** The affix flags of each listed word; empty for a word that is listed without a paradigm. */
    flagsByRoot: Map<string, string>;
    /** Applies the suffix rules of `flags` to `root`. */
    applySuffixes: (root: string, flags: string) => string[];
    /** Returns the members of `words` that the spelling dictionary cannot generate. */
    findUnknownWords: (words: string[]) => Set<string>;
};

const PACKAGE_DIRECTORY = path.dirname(require.resolve("dictionary-sk"));
const PREFIX_FLAGS = [
    { flag: "N", prefix: "ne" },
    { flag: "F", prefix: "naj" },
];

function readRoots(): Map<string, string> {
    const flagsByRoot = new Map<string, string>();
    const lines = fs.readFileSync(path.join(PACKAGE_DIRECTORY, "index.dic"), "utf8").trim().split("\n");
    for (const line of lines.slice(1)) {
        const [root, flags = ""] = line.trim().split("/");
        flagsByRoot.set(root, (flagsByRoot.get(root) ?? "") + flags);
    }
    return flagsByRoot;
}

/** Groups the rules by flag and by the suffix that they remove, which leaves few conditions to test for each word. */
function createSuffixApplier(suffixRules: AffInfo["SFX"]): SlovakSpelling["applySuffixes"] {
    const rulesByFlag = new Map(
        Array.from(suffixRules ?? [], ([flag, { substitutionsForRegExps }]) => {
            const rules = substitutionsForRegExps.flatMap(({ match, substitutions }) =>
                substitutions.map(({ remove, attach }) => ({ match, attach, remove: remove.replace("0", "") })),
            );
            return [flag, [...groupBy(rules, (rule) => rule.remove)]];
        }),
    );
    return (root, flags) => {
        const forms: string[] = [];
        for (const flag of new Set(flags)) {
            for (const [suffix, rules] of rulesByFlag.get(flag)?.filter(([removed]) => root.endsWith(removed)) ?? []) {
                const stem = root.slice(0, root.length - suffix.length);
                forms.push(...rules.filter(({ match }) => match.test(root)).map(({ attach }) => stem + attach));
            }
        }
        return forms;
    };
}

/** Loads the sk-spell Hunspell dictionary from the dictionary-sk package. */
export async function loadSlovakSpelling(): Promise<SlovakSpelling> {
    const { readAffFile } = await import("hunspell-reader");
    const applySuffixes = createSuffixApplier((await readAffFile(path.join(PACKAGE_DIRECTORY, "index.aff"))).SFX);
    const flagsByRoot = readRoots();

    const findUnknownWords: SlovakSpelling["findUnknownWords"] = (words) => {
        const spellings = [...new Set(words)].flatMap((word) => [word, word.toLowerCase()]);
        const unseenSpellings = new Set(spellings.filter((spelling) => !flagsByRoot.has(spelling)));
        for (const [root, flags] of flagsByRoot) {
            const prefixes = PREFIX_FLAGS.filter(({ flag }) => flags.includes(flag));
            for (const form of flags === "" ? [] : [root, ...applySuffixes(root, flags)]) {
                unseenSpellings.delete(form);
                prefixes.forEach(({ prefix }) => unseenSpellings.delete(prefix + form));
            }
        }
        return new Set(words.filter((word) => unseenSpellings.has(word) && unseenSpellings.has(word.toLowerCase())));
    };

    return { flagsByRoot, applySuffixes, findUnknownWords };
}
