import { getSpellingDistance } from "@/domain/lookup/edit-distance";
import { toSearchKey } from "@/domain/text/search-key";
import { hasSpellingOverlap } from "@/domain/text/spelling-overlap";
import { parseTranslation } from "@/domain/text/translation-text";
import type { QuestionFact } from "@/models/question";

import type { BuildContext } from "../build-context";
import type { CompiledWord } from "../compiled-word";
import { getMainSense, isContentWord, isStandardWord, listAllTranslations } from "./word-filters";

type RelationTest = (word: CompiledWord, other: CompiledWord, context: BuildContext) => boolean;

const MAX_ANSWER_RANK = 6000;
/** Slovak roots are short and take many prefixes: "kúpiť" and "nakupovať" share only three letters. */
const ROOT_LENGTHS = { en: 4, sk: 3 };
const ENDINGS = { en: /(?<=...)(ly|ing|tion|ment|ness|ful|ous)$/, sk: /(?<=..)((ova|[aiue])t( s[ai])?|n[yeo]|ost)$/ };

/** The thesaurus opposes these to another member of the same set, which a learner would not call the opposite. */
const ENGLISH_WORDS_WITHOUT_ANTONYM = ["androgynous", "boil", "gaseous", "homosexual", "hungry", "lie", "oblique"];
/** Their English translations are antonyms only in a sense that these words lack. */
const SLOVAK_WORDS_WITHOUT_ANTONYM = ["dôveryhodný", "nechať si", "neprerušený", "protivný"];

/** English has one word for each of these and for another that differs in sex, direction, connotation or scope. */
const SLOVAK_WORDS_WITHOUT_SYNONYM = new Set(
    `bratranec, dopiť, frakcia, inam, kamkoľvek, lord, ľubovoľný, nadchnúť, nakaziť sa, obrátiť sa, otepliť sa,
    oženiť sa, podplatiť, prestať, šarkan, tabuľa, tínedžerský, víchrica, vôňa, zápletka, zasiahnuť, zásterka,
    zmieniť sa, zneužiť, ženatý`.split(/,\s+/),
);
const MIN_COMMON_TRANSLATION_COUNT = 2;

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

function countCommonItems([items, otherItems]: string[][]): number {
    return items.filter((item) => otherItems.includes(item)).length;
}

/** Slovak synonyms are derived from English, where one common translation proves little: "mačka" is not "kocúr". */
function hasSameMeaning(word: CompiledWord, other: CompiledWord): boolean {
    const pair = [word, other];
    const mainTranslations = pair.map(listMainTranslations);
    if (word.lang === "en") {
        return countCommonItems(mainTranslations) > 0;
    }
    return (
        mainTranslations[0][0] === mainTranslations[1][0] &&
        countCommonItems(pair.map(listAllTranslations)) >= MIN_COMMON_TRANSLATION_COUNT &&
        !pair.some(({ headword }) => SLOVAK_WORDS_WITHOUT_SYNONYM.has(headword))
    );
}

/** The lexicon does not link two spellings that both have senses of their own, such as "tire" and "tyre". */
function isSpellingVariant(word: CompiledWord, other: CompiledWord): boolean {
    const isLinked = word.variants.some(({ headword }) => headword === other.headword);
    return isLinked || getSpellingDistance(word.headword, other.headword) <= 1;
}

/** The thesaurus also links rare senses, so the main senses must agree. A common root would give the answer away. */
const isUnambiguousSynonym: RelationTest = (word, other) => {
    return hasSameMeaning(word, other) && !isSpellingVariant(word, other) && !hasCommonRoot(word, other);
};

/** The English words must be opposites as well. A negating prefix, as in "unfair", would give the answer away. */
const isUnambiguousAntonym: RelationTest = (word, other, context) => {
    const englishPair = [word, other].map((item) =>
        item.lang === "en" ? item.headword : listMainTranslations(item)[0],
    );
    const englishWord = context.findWord("en", englishPair[0]);
    const isPrefixed = word.headword.endsWith(other.headword) || other.headword.endsWith(word.headword);
    if (
        !englishWord ||
        isPrefixed ||
        englishPair.some((headword) => ENGLISH_WORDS_WITHOUT_ANTONYM.includes(headword))
    ) {
        return false;
    }
    return (
        ![word, other].some(({ headword }) => SLOVAK_WORDS_WITHOUT_ANTONYM.includes(headword)) &&
        getMainSense(other).antonyms.includes(word.headword) &&
        getMainSense(englishWord).antonyms.includes(englishPair[1])
    );
};

const RELATIONS = [
    { kind: "synonym", field: "synonyms", isUnambiguous: isUnambiguousSynonym },
    { kind: "antonym", field: "antonyms", isUnambiguous: isUnambiguousAntonym },
] as const;

/** Selects at most one synonym and one antonym of the main sense of `word`: the commonest unambiguous one. */
export function listRelationFacts(word: CompiledWord, context: BuildContext): QuestionFact[] {
    const { pos } = word.entries[0];
    return RELATIONS.flatMap(({ kind, field, isUnambiguous }) => {
        const headwords = getMainSense(word)[field];
        return headwords
            .flatMap((headword) => context.findWord(word.lang, headword) ?? [])
            .filter((other) => other.isImportant || other.frequencyRank <= MAX_ANSWER_RANK)
            .filter((other) => other.entries[0].pos === pos && isContentWord(other) && isStandardWord(other))
            .filter(
                (other) => isUnambiguous(word, other, context) && !hasSpellingOverlap(word.headword, other.headword),
            )
            .sort((left, right) => left.frequencyRank - right.frequencyRank)
            .slice(0, 1)
            .map((other) => ({ kind, pos, answer: other.headword, hint: null, distractors: [] }));
    });
}
