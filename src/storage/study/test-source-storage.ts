import { hasEnoughWords, type SourceWord } from "@/domain/study/test-plan";
import { hasSpellingOverlap } from "@/domain/text/spelling-overlap";
import type { QuestionFact, TestOptions, TestSource } from "@/models/question";
import type { UserEntry } from "@/models/user-entry";
import { serializeWordKey, type WordKey } from "@/models/word";
import type { Databases } from "@/storage/database";
import { findQuestionFacts } from "@/storage/dictionary/question-fact-storage";
import { findStudyLists } from "@/storage/dictionary/study-list-storage";
import { listSavedWords } from "@/storage/study/saved-word-storage";
import { findUserEntries } from "@/storage/user/user-entry-storage";
import { groupBy } from "@/utils/collections";
import { type Random, shuffleItems } from "@/utils/random";

const BATCH_SIZE = 200;
const RELATION_FIELDS = { synonym: "synonyms", antonym: "antonyms" } as const;

async function listSourceKeys({ dictionary, user }: Databases, source: TestSource): Promise<WordKey[]> {
    if (source === "history" || source === "favorites") {
        return listSavedWords(user, source);
    }
    const lists = await findStudyLists(dictionary, [source]);
    return (lists.get(source) ?? []).map((headword) => ({ lang: "en", headword }));
}

function listUserFacts(entry: UserEntry): QuestionFact[] {
    return (["synonym", "antonym"] as const).flatMap((kind) => {
        const answer = entry[RELATION_FIELDS[kind]].find((text) => !hasSpellingOverlap(text, entry.headword));
        return answer === undefined ? [] : { kind, pos: entry.pos, answer, hint: null, distractors: [] };
    });
}

/** A user entry replaces the synonyms and antonyms of its part of speech; the forms stay. */
function mergeFacts(bundledFacts: QuestionFact[], userEntries: UserEntry[]): QuestionFact[] {
    const isReplaced = ({ kind, pos }: QuestionFact): boolean =>
        kind in RELATION_FIELDS && userEntries.some((entry) => entry.pos === pos);
    return [...bundledFacts.filter((fact) => !isReplaced(fact)), ...userEntries.flatMap(listUserFacts)];
}

async function attachFacts(databases: Databases, words: WordKey[]): Promise<SourceWord[]> {
    const [facts, userEntries] = await Promise.all([
        findQuestionFacts(databases.dictionary, words),
        findUserEntries(databases.user, words),
    ]);
    const factsByWord = groupBy(facts, serializeWordKey);
    const userEntriesByWord = groupBy(userEntries, serializeWordKey);
    return words.map((word) => {
        const key = serializeWordKey(word);
        return { word, facts: mergeFacts(factsByWord.get(key) ?? [], userEntriesByWord.get(key) ?? []) };
    });
}

/** Draws random words of the source until they suffice for the test, each with the facts that can be asked. */
export async function sampleSourceWords(
    databases: Databases,
    options: TestOptions,
    random: Random,
): Promise<SourceWord[]> {
    const remainingWords = shuffleItems(await listSourceKeys(databases, options.source), random);
    const sourceWords: SourceWord[] = [];
    while (remainingWords.length > 0 && !hasEnoughWords(sourceWords, options)) {
        sourceWords.push(...(await attachFacts(databases, remainingWords.splice(0, BATCH_SIZE))));
    }
    return sourceWords;
}
