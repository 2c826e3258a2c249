import { toSearchKey } from "@/domain/text/search-key";
import { hasSpellingOverlap } from "@/domain/text/spelling-overlap";
import { parseTranslation } from "@/domain/text/translation-text";
import type { QuestionFact } from "@/models/question";

import type { BuildContext } from "../build-context";
import type { CompiledWord } from "../compiled-word";
import { getMainSense, isContentWord, isStandardWord } from "./word-filters";

type RelationTest = (word: CompiledWord, other: CompiledWord, context: BuildContext) => boolean;

const MAX_ANSWER_RANK = 6000;
/** Slovak roots are short and take many prefixes: "kúpiť" and "nakupovať" share only three letters. */
const ROOT_LENGTHS = { en: 4, sk: 3 };
const ENDINGS = { en: /(?<=...)(ly|ing|tion|ment|ness|ful|ous)$/, sk: /(?<=..)((ova|[aiue])t( s[ai])?|n[yeo]|ost)$/ };

/** The thesaurus opposes these to another member of the same set, which a learner would not call the opposite. */
const WORDS_WITHOUT_OPPOSITE = ["androgynous", "boil", "gaseous", "homosexual", "hungry", "lie", "oblique"];

function listMainTranslations(word: CompiledWord): string[] {
    return getMainSense(word).translations.map((notation) => parseTranslation(notation).text);
}

/** "ie" alternates with "e" in a root: "letieť" and "lietať". */
function getStem({ headword, lang }: CompiledWord): string {
    return toSearchKey(headword).replaceAll("ie", "e").replace(ENDINGS[lang], "");
}

function hasCommonRoot(word: CompiledWord, other: CompiledWord): boolean {
    const [stem, otherStem] = [word, other].map(getStem);
    const rootLength = Math.min(ROOT_LENGTHS[word.lang], stem.length, otherStem.length);
    const roots = Array.from({ length: stem.length - rootLength + 1 }, (_, start) =>
        stem.slice(start, start + rootLength),
    );
    return roots.some((root) => otherStem.includes(root));
}

/** The thesaurus also links rare senses. Slovak relations are derived from English ones, so they need more proof. */
const isClearSynonym: RelationTest = (word, other) => {
    const [translations, otherTranslations] = [word, other].map(listMainTranslations);
    const hasCommonTranslation =
        word.lang === "sk"
            ? translations[0] === otherTranslations[0]
            : translations.some((text) => otherTranslations.includes(text));
    const isVariant = word.variants.some(({ headword }) => headword === other.headword);
    return hasCommonTranslation && !isVariant && !hasCommonRoot(word, other);
};

/** The English words must be opposites as well. A negating prefix, as in "unfair", would give the answer away. */
const isClearAntonym: RelationTest = (word, other, context) => {
    const englishPair = [word, other].map((item) =>
        item.lang === "en" ? item.headword : listMainTranslations(item)[0],
    );
    const englishWord = context.findWord("en", englishPair[0]);
    const isPrefixed = word.headword.endsWith(other.headword) || other.headword.endsWith(word.headword);
    if (!englishWord || isPrefixed || englishPair.some((headword) => WORDS_WITHOUT_OPPOSITE.includes(headword))) {
        return false;
    }
    return (
        getMainSense(other).antonyms.includes(word.headword) &&
        getMainSense(englishWord).antonyms.includes(englishPair[1])
    );
};

const RELATIONS = [
    { kind: "synonym", field: "synonyms", isClear: isClearSynonym },
    { kind: "antonym", field: "antonyms", isClear: isClearAntonym },
] as const;

/** Selects at most one synonym and one antonym of the main sense of `word`: the commonest that is beyond doubt. */
export function listRelationFacts(word: CompiledWord, context: BuildContext): QuestionFact[] {
    const { pos } = word.entries[0];
    return RELATIONS.flatMap(({ kind, field, isClear }) => {
        const headwords = getMainSense(word)[field];
        return headwords
            .flatMap((headword) => context.findWord(word.lang, headword) ?? [])
            .filter((other) => other.isImportant || other.frequencyRank <= MAX_ANSWER_RANK)
            .filter((other) => other.entries[0].pos === pos && isContentWord(other) && isStandardWord(other))
            .filter((other) => isClear(word, other, context) && !hasSpellingOverlap(word.headword, other.headword))
            .sort((left, right) => left.frequencyRank - right.frequencyRank)
            .slice(0, 1)
            .map((other) => ({ kind, pos, answer: other.headword, hint: null, distractors: [] }));
    });
}
