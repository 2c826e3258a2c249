import type { Tag } from "@/domain/glossing/english-tags";
import type { TokenReading } from "@/domain/glossing/matched-token";

/**
 * `previous` is tested against the selected reading of the previous token, `current` and `next` against the likeliest
 * readings of the token and of the next one. An omitted condition always holds.
 */
type ContextRule = { previous?: Tag[]; current?: Tag[]; next?: Tag[]; expected: Tag[] };

const NOUNS: Tag[] = ["noun", "plural", "possessive"];
const VERBS: Tag[] = ["verb", "presentVerb", "pastVerb", "ingVerb"];
const AUXILIARIES: Tag[] = ["be", "have", "modal"];
const PREPOSITIONS: Tag[] = ["prep", "of"];
const MODIFIERS: Tag[] = ["article", "possessive", "adj", "num"];
const OBJECT_STARTS: Tag[] = ["article", "object"];
const NOMINALS: Tag[] = [...NOUNS, "adj", "name"];
const NOUN_PHRASE_ENDS: Tag[] = [
    ...AUXILIARIES,
    ...PREPOSITIONS,
    ...OBJECT_STARTS,
    ...(["boundary", "to", "conj", "pron", "subject", "demonstrative", "medial"] as const),
];
const TAGS_BEFORE_SUBJECT: Tag[] = ["boundary", "conj", "modal", "demonstrative", "adv"];
const CONTENT_WORDS: Tag[] = [...NOUNS, ...VERBS, "adj", "interj"];

/** The first rule applies whose conditions hold and whose `expected` tags include one of the token's. */
const CONTEXT_RULES: ContextRule[] = [
    // "a saw", "the back of", "his will"
    { previous: ["article"], next: NOUN_PHRASE_ENDS, expected: [...NOUNS, "num", "det", "pron", "demonstrative"] },
    // "will book"
    { previous: ["modal"], current: CONTENT_WORDS, expected: ["verb"] },
    // "they love", "he'd left"
    { previous: ["subject", "modal"], current: CONTENT_WORDS, expected: VERBS },
    // "has left"
    { previous: ["have"], expected: ["pastVerb"] },
    // "is building", "was shot"
    { previous: ["be"], current: ["noun"], expected: ["ingVerb", "pastVerb"] },
    // "pretty tired"
    { previous: ["be"], current: ["adj"], next: ["adj", "pastVerb"], expected: ["adv"] },
    // "will back the plan", "to rate my"
    { previous: ["modal", "to"], current: [...CONTENT_WORDS, "adv"], next: OBJECT_STARTS, expected: ["verb"] },
    // "to fund new research"
    { previous: ["to"], current: ["noun"], next: [...NOMINALS, "det", "demonstrative"], expected: ["verb"] },
    // "left the room", "the judge fined him"
    {
        previous: ["boundary", "conj", "noun", "plural", "name", "pron", "demonstrative", "adv", "object"],
        current: CONTENT_WORDS,
        next: OBJECT_STARTS,
        expected: VERBS,
    },
    // "by building a wall", "he's lost a lot"
    { previous: ["be", "to", ...PREPOSITIONS, ...VERBS], next: OBJECT_STARTS, expected: ["ingVerb", "pastVerb"] },
    // "the ruling party", "in early trading"
    {
        previous: [...MODIFIERS, ...PREPOSITIONS],
        current: [...CONTENT_WORDS, "adv"],
        next: NOUNS,
        expected: ["adj"],
    },
    // "the negotiating table"
    { previous: MODIFIERS, current: ["pastVerb", "ingVerb"], next: NOMINALS, expected: ["adj", "pastVerb", "ingVerb"] },
    // "a public hearing", "a basic right"
    { previous: ["adj"], current: ["ingVerb", "adj"], next: NOUN_PHRASE_ENDS, expected: ["noun"] },
    // "the left door", "my call"
    { previous: ["article"], expected: [...NOUNS, "adj", "adv", "num", "det", "pron", "demonstrative", "medial"] },
    // "first wash your hands"
    { current: ["verb", "presentVerb"], next: ["article"], expected: VERBS },
    // "a tough call", "without help", "this year's gains"
    { previous: [...MODIFIERS, ...PREPOSITIONS], current: ["verb", "presentVerb"], expected: NOUNS },
    // "is close", "it's work"
    { previous: ["be"], current: ["verb"], next: ["boundary", "conj", ...PREPOSITIONS], expected: ["adj", "noun"] },
    // "feels relaxed", "got married"
    { previous: VERBS, current: ["pastVerb"], next: ["boundary", "conj", "prep"], expected: ["adj"] },
    // "repairs were", "support has"
    { current: ["verb", "presentVerb"], next: AUXILIARIES, expected: NOUNS },
    // "hopes of"
    { current: ["presentVerb"], next: ["of"], expected: ["plural"] },
    // "trade talks failed"
    { previous: ["noun"], current: ["presentVerb"], next: ["verb", "pastVerb"], expected: ["plural"] },
    // "Sounds good", "Takes time"
    { previous: ["boundary"], current: ["presentVerb"], next: ["noun", "adj", "det", "pron"], expected: VERBS },
    // "Shares in", "some leads": a present tense needs a singular subject.
    {
        previous: ["boundary", "det", "to", "plural", "be", "have", ...VERBS],
        current: ["presentVerb"],
        expected: NOUNS,
    },
    // "commuters face long delays", "firms plan to"
    { previous: ["plural"], current: ["noun"], next: [...NOMINALS, "to", "det", "demonstrative"], expected: ["verb"] },
    // "a tax rise of"
    { previous: ["noun"], current: ["verb"], next: ["of", "pastVerb", "presentVerb"], expected: ["noun"] },
    // "feels like rain", "something like that"
    { previous: ["boundary", "be", "noun", "adj", "pron", "det", ...VERBS], current: ["verb"], expected: ["prep"] },
];

/** Selects the reading that fits between tokens with `previousTag` and `nextTag`. `readings` must not be empty. */
export function selectByContext(readings: TokenReading[], previousTag: Tag, nextTag: Tag): TokenReading {
    for (const { previous, current, next, expected } of CONTEXT_RULES) {
        const isMatch =
            (previous?.includes(previousTag) ?? true) &&
            (current?.includes(readings[0].tag) ?? true) &&
            (next?.includes(nextTag) ?? true);
        const reading = isMatch && readings.find(({ tag }) => expected.includes(tag));
        if (reading) {
            return reading;
        }
    }
    return readings[0];
}

/**
 * Returns the `previousTag` of the token after `text`, given the `tag` and the `previousTag` of `text` itself.
 * An adverb such as "never" is skipped, and "you" or "it" is a subject unless it follows a word that takes an object.
 */
export function getFollowingContext(text: string, tag: Tag, previousTag: Tag): Tag {
    if (tag === "medial") {
        return previousTag;
    }
    const isSubject = tag === "object" && TAGS_BEFORE_SUBJECT.includes(previousTag) && /^(you|it)$/i.test(text);
    return isSubject ? "subject" : tag;
}
